import { ApiError, failureCode } from '@/api/http';
import type { AppThunk } from '@/features/store/store';
import { selectAccount } from './accountSlice';
import { heldSession, trackCall } from './session';
import { forgetSession } from './signOut';

/** Pass it to `request`. */
export type SignedIn = { token: string; userId: string; signal: AbortSignal };

/**
 * Runs a signed-in call. Store its answer inside `call`, since sign-out waits for that. It fails
 * with `signed_out` unless the account is signed in from start to finish.
 */
export function withSession<T>(call: (session: SignedIn) => Promise<T>): AppThunk<Promise<T>> {
  return async (dispatch, getState) => {
    const session = heldSession();
    if (!session || selectAccount(getState()).status !== 'signedIn')
      throw new ApiError('signed_out');
    const { token, userId, ending } = session;
    try {
      const result = await trackCall(call({ token, userId, signal: ending.signal }));
      if (!ending.signal.aborted) return result;
    } catch (error) {
      // A late 401 for an earlier session must not end the present one.
      if (!ending.signal.aborted) {
        if (failureCode(error) !== 'signed_out') throw error;
        await dispatch(forgetSession({ byServer: true }));
      }
    }
    throw new ApiError('signed_out');
  };
}
