import type { Entitlement } from '@morning/core/api/entitlement';
import type { PurchaseRequest } from '@morning/core/api/schemas';
import { request } from './http';
import type { Auth } from './http';

export function postPurchase(auth: Auth, body: PurchaseRequest): Promise<Entitlement> {
  return request('POST /purchases', { ...auth, body });
}
