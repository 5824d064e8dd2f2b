import { MINUTE_MS } from '@morning/core/dates';
import { onForeground } from '@/device/appState';
import { clock } from '@/device/clock';
import type { AppStore } from '@/features/store/store';
import { clockSlice, currentHour } from './clockSlice';

export function start({ dispatch }: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    dispatch(clockSlice.actions.ticked(currentHour()));
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
  }
  tick();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
