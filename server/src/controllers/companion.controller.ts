import { randomUUID } from 'node:crypto';
import type { CompanionResponse } from '@morning/core/api/companion';
import { companionRequestSchema, reportRequestSchema } from '@morning/core/api/schemas';
import { reportReply, sendMessage } from '../services/companion/companion';
import type { Context } from '../services/context';
import type { Handler } from './request';

export function postMessage(context: Context): Handler<CompanionResponse> {
  return async (req, res) => {
    // A message with no id is always a new one.
    const request = companionRequestSchema.parse(Object.assign({ id: randomUUID() }, req.body));
    res.json(await sendMessage(context, res.locals.caller, request));
  };
}

export function postReport(context: Context): Handler {
  return async (req, res) => {
    await reportReply(context, res.locals.caller, reportRequestSchema.parse(req.body).messageId);
    res.status(204).end();
  };
}
