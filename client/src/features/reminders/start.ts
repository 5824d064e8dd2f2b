import { onForeground } from '@/device/appState';
import { reminders } from '@/device/reminders';
import type { AppStore } from '@/features/store/store';
import { journal } from '@/storage/journal';
import { openReminder } from './openReminder';
import { rebuildReminders } from './rebuild';

export function start(store: AppStore): () => void {
  if (!reminders.available) return () => {};
  rebuildReminders();
  const stops = [
    // Android keeps the next alarm as a fixed instant, which a new time zone does not move.
    onForeground(rebuildReminders),
    journal.onChange((kinds) => kinds.includes('setting') && rebuildReminders()),
    reminders.onTap((kind) => store.getState().flags.onboarded && void openReminder(kind)),
  ];
  return () => stops.forEach((stop) => stop());
}
