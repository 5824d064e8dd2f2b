import { onBackground, onForeground } from '@/device/appState';
import { onConnection } from '@/device/network';
import type { AppStore } from '@/features/store/store';
import { journal } from '@/storage/journal';
import { refreshBackup, runSync } from './runSync';
import { createScheduler } from './scheduler';
import { selectSync } from './syncSlice';

/** Syncs now, after saves, on return to the app, when the connection returns and when asked. */
export function keepInSync({ dispatch, getState, subscribe }: AppStore): () => void {
  const scheduler = createScheduler(() => dispatch(runSync()));
  let requests = selectSync(getState()).requests;
  let inBackground = false;
  let wasOnline = true;

  async function pushWaiting(): Promise<void> {
    // If the count cannot be read, the sync itself reports the trouble.
    if ((await dispatch(refreshBackup()).catch(() => 1)) === 0) return;
    // A phone stops timers in the background.
    if (inBackground) scheduler.now();
    else scheduler.soon();
  }

  const stops = [
    scheduler.stop,
    journal.onChange(pushWaiting),
    onBackground(() => {
      inBackground = true;
      void pushWaiting();
    }),
    onForeground(() => {
      inBackground = false;
      scheduler.now();
    }),
    onConnection((online) => {
      if (online && !wasOnline) scheduler.now();
      wasOnline = online;
    }),
    subscribe(() => {
      const before = requests;
      requests = selectSync(getState()).requests;
      if (requests > before) scheduler.now();
    }),
  ];
  scheduler.now();
  return () => stops.forEach((stop) => stop());
}
