import { useEffect } from 'react';
import { keepAvailableOffline } from '@/device/hosting';
import { useAppStore } from '@/features/store/hooks';
import type { AppStore } from '@/features/store/store';

type Worker = { start: (store: AppStore) => () => void };

const WORKERS: (() => Promise<Worker>)[] = [
  () => import('@/features/reminders/start'),
  () => import('@/features/sync/start'),
  () => import('@/features/companion/start'),
  () => import('@/features/patterns/start'),
  () => import('@/features/data/start'),
];

/** Long enough for the first screen to be drawn. */
const START_DELAY_MS = 100;

/** Loads and starts everything that the first screen does not need. */
export function useBackgroundWork(ready: boolean): void {
  const store = useAppStore();

  useEffect(() => {
    if (!ready) return;
    const stops: (() => void)[] = [];
    let running = true;
    const timer = setTimeout(() => {
      keepAvailableOffline();
      for (const load of WORKERS) {
        void load().then(({ start }) => running && stops.push(start(store)));
      }
    }, START_DELAY_MS);
    return () => {
      running = false;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [ready, store]);
}
