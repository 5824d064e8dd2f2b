import { tokenStore } from '@/device/tokenStore';
import type { Credentials } from '@/device/tokenStore.types';
import type { AppThunk } from '@/features/store/store';
import { journal } from '@/storage/journal';
import { readSyncState } from '@/storage/syncState';
import { accountChanged, selectAccount, signedInAs } from './accountSlice';
import { holdSession } from './session';

async function readCredentials(): Promise<Credentials | null> {
  const credentials = await tokenStore.read();
  if (!credentials) return null;
  if ((await journal.run(readSyncState)).owner === credentials.userId) return credentials;
  // iOS keeps the keychain when the app and its journal are removed.
  await tokenStore.clear();
  return null;
}

/** Picks up the last launch's session, without asking the server. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const credentials = await readCredentials().catch(() => null);
    if (selectAccount(getState()).status !== 'loading') return;
    holdSession(credentials);
    dispatch(credentials ? signedInAs(credentials) : accountChanged({ status: 'signedOut' }));
  };
}
