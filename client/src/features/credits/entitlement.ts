import type { Entitlement } from '@morning/core/api/entitlement';
import { getEntitlement } from '@/api/entitlement';
import { failureCode } from '@/api/http';
import { withSession } from '@/features/account/withSession';
import type { SignedIn } from '@/features/account/withSession';
import type { AppThunk } from '@/features/store/store';
import { journal } from '@/storage/journal';
import { readLocal, writeLocal } from '@/storage/localValues';
import {
  entitlementMissed,
  entitlementRecalled,
  entitlementReceived,
  selectCredits,
} from './creditsSlice';

const copyKey = (userId: string): string => `credits/${userId}`;

/** Runs a signed-in call that answers with the entitlement, and shows that everywhere. */
export function withEntitlement(
  call: (session: SignedIn) => Promise<Entitlement>,
): AppThunk<Promise<Entitlement>> {
  return (dispatch, getState) =>
    dispatch(
      withSession(async (session) => {
        const before = selectCredits(getState()).entitlement;
        const answer = await call(session);
        const held = selectCredits(getState()).entitlement;
        if (session.signal.aborted) return answer;
        // Answers can overtake each other, and a slow one must not bring a spent credit back.
        if (held && held !== before && held.serverTime > answer.serverTime) return held;
        dispatch(entitlementReceived(answer));
        // The copy only serves a launch with no connection, so a full disk need not fail the call.
        await journal.run((db) => writeLocal(db, copyKey(session.userId), answer)).catch(() => {});
        return answer;
      }),
    );
}

/** Null when the server gave no answer. */
export function refreshEntitlement(): AppThunk<Promise<Entitlement | null>> {
  return (dispatch) =>
    dispatch(withEntitlement(getEntitlement)).catch((error: unknown) => {
      if (failureCode(error) !== 'signed_out') dispatch(entitlementMissed());
      return null;
    });
}

/** Shows what the server last said until it can be asked. */
export function recallEntitlement(): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      withSession(({ userId }) => journal.run((db) => readLocal<Entitlement>(db, copyKey(userId)))),
    ).then(
      (copy) => void dispatch(entitlementRecalled(copy)),
      () => {},
    );
}
