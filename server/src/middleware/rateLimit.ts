import { MINUTE_MS } from '@morning/core/dates';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Options } from 'express-rate-limit';
import { Refusal } from '../services/refusal';

/** Counts by address, unless given another key. Each instance counts on its own. */
export function perMinute(limit: number, keyGenerator?: Options['keyGenerator']): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit,
    ...(keyGenerator && { keyGenerator }),
    handler: (_req, _res, next) => next(new Refusal('rate_limited')),
  });
}

/** Many users can share one address, so signed-in routes count by account. */
export function perAccount(limit: number): RequestHandler {
  return perMinute(limit, (_req, res) => res.locals.caller.accountId);
}
