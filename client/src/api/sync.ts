import type { SyncRequest, SyncResponse } from '@morning/core/api/sync';
import { ApiError, request } from './http';
import type { Auth } from './http';

/** A full page must fit through a slow connection. */
const SYNC_DEADLINE_MS = 60_000;

export async function postSync(auth: Auth, body: SyncRequest): Promise<SyncResponse> {
  const answer = await request<SyncResponse | null>('POST /sync', {
    ...auth,
    body,
    deadlineMs: SYNC_DEADLINE_MS,
  });
  // A hotspot's or proxy's own 200 must never count as a backup.
  if (typeof answer?.cursor !== 'string') throw new ApiError('unreachable');
  return answer;
}
