import type { AccountDeletionResponse } from '@morning/core/api/auth';
import { request } from './http';

/** The server answers only after asking Apple to revoke its grant. */
const DELETION_DEADLINE_MS = 45_000;

export function deleteAccount(token: string): Promise<AccountDeletionResponse> {
  return request('DELETE /account', { token, deadlineMs: DELETION_DEADLINE_MS });
}
