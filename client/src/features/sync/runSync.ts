import { ApiError, failureCode } from '@/api/http';
import { postSync } from '@/api/sync';
import { withSession } from '@/features/account/withSession';
import type { AppThunk } from '@/features/store/store';
import { journal } from '@/storage/journal';
import { countWaiting } from '@/storage/outbox';
import { readSyncState } from '@/storage/syncState';
import { exchange } from './exchange';
import type { Outcome } from './scheduler';
import { syncChanged } from './syncSlice';

/** Shows what is waiting and the time of the last backup, and returns how much is waiting. */
export function refreshBackup(): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const backup = await journal.run(async (session) => ({
      waiting: await countWaiting(session),
      lastSyncAt: (await readSyncState(session)).lastSyncAt,
    }));
    dispatch(syncChanged(backup));
    return backup.waiting;
  };
}

function nullIfTooLarge(error: unknown): null {
  if (failureCode(error) === 'too_large') return null;
  throw error;
}

export function runSync(): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    dispatch(syncChanged({ running: true }));
    try {
      await dispatch(refreshBackup());
      const refused = await dispatch(
        withSession((auth) =>
          exchange({
            journal,
            send: (request) => postSync(auth, request).catch(nullIfTooLarge),
            onProgress: (progress) =>
              dispatch(syncChanged({ restore: progress.remaining > 0 ? progress : null })),
          }),
        ),
      );
      await dispatch(refreshBackup());
      dispatch(syncChanged({ refused, problem: null }));
      return { retry: false };
    } catch (error) {
      const code = failureCode(error);
      if (code === 'signed_out') return { retry: false };
      const problem = !code ? 'storage' : code === 'unreachable' ? code : 'server';
      dispatch(syncChanged({ problem }));
      return { retry: true, waitMs: error instanceof ApiError ? error.retryAfterMs : 0 };
    } finally {
      dispatch(syncChanged({ running: false, restore: null }));
    }
  };
}
