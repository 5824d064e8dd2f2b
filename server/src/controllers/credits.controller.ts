import type { Entitlement, LedgerResponse } from '@morning/core/api/entitlement';
import { purchaseRequestSchema } from '@morning/core/api/schemas';
import type { Context } from '../services/context';
import { readEntitlement, readLedger } from '../services/credits/entitlement';
import { claimPurchase } from '../services/credits/purchases';
import type { Handler } from './request';

export function getEntitlement(context: Context): Handler<Entitlement> {
  return async (_req, res) => res.json(await readEntitlement(context, res.locals.caller));
}

export function getLedger(context: Context): Handler<LedgerResponse> {
  return async (_req, res) => res.json(await readLedger(context, res.locals.caller));
}

export function postPurchase(context: Context): Handler<Entitlement> {
  return async (req, res) => {
    const { receipt } = purchaseRequestSchema.parse(req.body);
    await claimPurchase(context, res.locals.caller, receipt);
    res.json(await readEntitlement(context, res.locals.caller));
  };
}
