import type { AppStore } from '@/features/store/store';
import { patternsApi } from './patternsApi';

/** Keeps the report current in the background, so that the tab opens as fast with years of days. */
export function start(store: AppStore): () => void {
  return store.dispatch(patternsApi.endpoints.patterns.initiate()).unsubscribe;
}
