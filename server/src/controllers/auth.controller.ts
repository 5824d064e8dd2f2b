import { PROVIDERS } from '@morning/core/api/auth';
import type {
  AccountDeletionResponse,
  ProvidersResponse,
  SessionResponse,
} from '@morning/core/api/auth';
import { sessionRequestSchema } from '@morning/core/api/schemas';
import { z } from 'zod';
import { deleteAccount } from '../services/accounts';
import { providerAnswerSchema, returnUrl, signInMethods } from '../services/identity/redirects';
import { signIn } from '../services/identity/signIn';
import { closeSession } from '../services/sessions';
import { escapeHtml, htmlPage } from './html';
import { originOf, timeZoneOf } from './request';
import type { AppContext, Handler } from './request';

const callbackSchema = z.object({ provider: z.enum(PROVIDERS), target: z.enum(['app', 'web']) });

export function getProviders(context: AppContext): Handler<ProvidersResponse> {
  return async (req, res) => res.json(await signInMethods(context, originOf(context.env, req)));
}

/** Providers answer only to https, so this passes their answer on to one of two fixed addresses. */
export function postCallback({ env }: AppContext): Handler<string> {
  return (req, res) => {
    const { target } = callbackSchema.parse(req.params);
    const url = returnUrl(target, providerAnswerSchema.parse(req.body), env.WEB_URL);
    const link = `<a href="${escapeHtml(url)}">Continue</a>`;
    res.status(303).location(url).send(htmlPage('Back to Morning Journal', link));
  };
}

export function postSession(context: AppContext): Handler<SessionResponse> {
  return async (req, res) => {
    const arrival = { origin: originOf(context.env, req), timeZone: timeZoneOf(req) };
    res.json(await signIn(context, sessionRequestSchema.parse(req.body), arrival));
  };
}

export function deleteSession(context: AppContext): Handler {
  return async (_req, res) => {
    await closeSession(context, res.locals.caller.sessionId);
    res.status(204).end();
  };
}

export function deleteOwnAccount(context: AppContext): Handler<AccountDeletionResponse> {
  return async (_req, res) => res.json(await deleteAccount(context, res.locals.caller.accountId));
}
