import type { AppStore } from '@/features/store/store';
import { patternsApi } from './patternsApi';

/** Leaves the first screen, and the first sync, to settle. */
const WARM_UP_DELAY_MS = 1_000;

/** Keeps the report current in the background, so that the tab opens as fast with years of days. */
export function start(store: AppStore): () => void {
  let subscription: { unsubscribe: () => void } | undefined;
  const timer = setTimeout(() => {
    subscription = store.dispatch(patternsApi.endpoints.patterns.initiate());
  }, WARM_UP_DELAY_MS);

  return () => {
    clearTimeout(timer);
    subscription?.unsubscribe();
  };
}
