import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import morgan from 'morgan';
import type { Log } from '../config/log';

const giveId: RequestHandler = (_req, res, next) => {
  res.setHeader('X-Request-Id', randomUUID());
  next();
};

/** Logs the route's pattern, never the address as requested: that is the sender's text. */
export function requestLog(log: Log): RequestHandler[] {
  const line = morgan<Request, Response>(
    (tokens, req, res) =>
      [
        req.method,
        req.route?.path ?? '-',
        tokens.status?.(req, res) ?? 'aborted',
        `${tokens['response-time']?.(req, res, 0) ?? '-'}ms`,
        res.getHeader('X-Request-Id'),
        res.locals.failure ?? '',
      ].join(' '),
    {
      stream: { write: (text) => log(text.trimEnd()) },
      skip: (req, res) => !req.route && res.statusCode < 400,
    },
  );
  return [giveId, line];
}
