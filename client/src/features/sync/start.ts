import { restoreSession } from '@/features/account/restoreSession';
import { holdSession } from '@/features/account/session';
import type { AppStore } from '@/features/store/store';

export function start({ dispatch }: AppStore): () => void {
  void dispatch(restoreSession());
  return () => holdSession(null);
}
