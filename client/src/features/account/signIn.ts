import type { SessionRequest } from '@morning/core/api/schemas';
import { postSession } from '@/api/auth';
import { tokenStore } from '@/device/tokenStore';
import type { AppThunk } from '@/features/store/store';
import { journal } from '@/storage/journal';
import { assignJournal, holdsOthersJournal } from '@/storage/syncState';
import { accountChanged, signedInAs } from './accountSlice';
import { heldSession, holdSession } from './session';

/** Gives the device's journal to the account that is signing in, and lets its calls begin. */
export function completeSignIn(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const session = heldSession();
    if (!session) return;
    const { ending, ...credentials } = session;
    await journal.transaction((writing) => assignJournal(writing, credentials.userId));
    if (ending.signal.aborted) return;
    await tokenStore.write(credentials);
    if (!ending.signal.aborted) dispatch(signedInAs(credentials));
  };
}

/** An undecided session is only in memory, so quitting the app cancels it. */
export function signIn(proof: SessionRequest, standIn: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { token, userId } = await postSession(proof);
    const mustAsk = await journal.run((session) => holdsOthersJournal(session, userId));
    holdSession({ token, userId, provider: proof.provider, standIn });
    if (mustAsk) dispatch(accountChanged({ status: 'deciding' }));
    else await dispatch(completeSignIn());
  };
}
