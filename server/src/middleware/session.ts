import { timeZoneOf } from '../controllers/request';
import type { AppContext, Handler } from '../controllers/request';
import { readToken, resumeSession } from '../services/sessions';
import { perAccount } from './rateLimit';

/** The cheap checks come first: a refused request reaches neither the database nor the parser. */
export function signedInOnly(context: AppContext): Handler[] {
  return [
    (req, res, next) => {
      const token = /^Bearer (.+)$/i.exec(req.get('Authorization') ?? '')?.[1] ?? '';
      res.locals.caller = { ...readToken(context, token), timeZone: timeZoneOf(req) };
      next();
    },
    perAccount(context.env.REQUESTS_PER_MINUTE),
    async (_req, res, next) => {
      res.locals.head = await resumeSession(context, res.locals.caller);
      next();
    },
  ];
}
