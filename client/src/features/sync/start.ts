import { selectAccount } from '@/features/account/accountSlice';
import { restoreSession } from '@/features/account/restoreSession';
import { holdSession } from '@/features/account/session';
import { releaseWhenSaved } from '@/features/drafts/draft';
import type { AppState, AppStore } from '@/features/store/store';
import { keepInSync } from './keepInSync';

/** Before onboarding a sign-in can only be for deleting the account, so nothing comes down. */
function shouldSync(state: AppState): boolean {
  return state.flags.onboarded && selectAccount(state).status === 'signedIn';
}

export function start(store: AppStore): () => void {
  let syncing = false;
  let stopSyncing: (() => void) | undefined;

  const stopWatching = store.subscribe(() => {
    if (shouldSync(store.getState()) === syncing) return;
    syncing = !syncing;
    stopSyncing?.();
    stopSyncing = syncing ? keepInSync(store) : undefined;
  });

  // The app may have been killed in the middle of a ritual.
  releaseWhenSaved();
  void store.dispatch(restoreSession());

  return () => {
    stopWatching();
    stopSyncing?.();
    holdSession(null);
  };
}
