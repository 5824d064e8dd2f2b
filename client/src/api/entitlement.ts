import type { Entitlement, LedgerResponse } from '@morning/core/api/entitlement';
import { request } from './http';
import type { Auth } from './http';

export function getEntitlement(auth: Auth): Promise<Entitlement> {
  return request('GET /entitlement', auth);
}

export function getLedger(auth: Auth): Promise<LedgerResponse> {
  return request('GET /entitlement/ledger', auth);
}
