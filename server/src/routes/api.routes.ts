import { SYNC_LIMITS } from '@morning/core/api/sync';
import express, { Router } from 'express';
import * as auth from '../controllers/auth.controller';
import { postMessage, postReport } from '../controllers/companion.controller';
import { getEntitlement, getLedger, postPurchase } from '../controllers/credits.controller';
import { getHealth } from '../controllers/health.controller';
import type { AppContext } from '../controllers/request';
import { postSync } from '../controllers/sync.controller';
import { perAccount, perMinute } from '../middleware/rateLimit';
import { signedInOnly } from '../middleware/session';

export function apiRoutes(context: AppContext): Router {
  const anyone = perMinute(context.env.SIGN_INS_PER_MINUTE);
  const signedIn = signedInOnly(context);
  const paced = perAccount(context.env.MESSAGES_PER_MINUTE);
  const form = express.urlencoded({ limit: '16kb' });
  const json = (limit: string | number = '64kb') => express.json({ limit });

  return Router()
    .post('/sync', ...signedIn, json(SYNC_LIMITS.requestBytes), postSync(context))
    .get('/health', getHealth(context))
    .get('/auth/providers', anyone, auth.getProviders(context))
    .post('/auth/:provider/callback/:target', anyone, form, auth.postCallback(context))
    .post('/auth/session', anyone, json(), auth.postSession(context))
    .delete('/auth/session', ...signedIn, auth.deleteSession(context))
    .delete('/account', ...signedIn, auth.deleteOwnAccount(context))
    .get('/entitlement', ...signedIn, getEntitlement(context))
    .get('/entitlement/ledger', ...signedIn, getLedger(context))
    .post('/purchases', ...signedIn, json(), postPurchase(context))
    .post('/companion', ...signedIn, paced, json('1mb'), postMessage(context))
    .post('/companion/reports', ...signedIn, json(), postReport(context));
}
