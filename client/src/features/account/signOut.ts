import { deleteSession } from '@/api/auth';
import { tokenStore } from '@/device/tokenStore';
import type { AppThunk } from '@/features/store/store';
import { accountChanged } from './accountSlice';
import { callsFinished, heldSession, holdSession } from './session';

/** Drops the session from this device. The journal and its unsent changes stay. */
export function forgetSession({ byServer = false } = {}): AppThunk<Promise<void>> {
  return (dispatch) => {
    holdSession(null);
    dispatch(accountChanged({ status: 'signedOut', byServer }));
    return tokenStore.clear();
  };
}

/** Works offline. Once it resolves, nothing begun in `withSession` is still running. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const session = heldSession();
    // Offline the token cannot be revoked, but no copy of it is left.
    if (session) deleteSession(session.token).catch(() => {});
    await dispatch(forgetSession());
    await callsFinished();
  };
}
