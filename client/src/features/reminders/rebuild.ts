import { reminders } from '@/device/reminders';
import { REMINDER_KINDS } from '@/device/reminders.types';
import { journal } from '@/storage/journal';
import { readSettings } from '@/storage/settings';

let queue = Promise.resolve();

async function rebuild(): Promise<void> {
  const settings = await journal.run(readSettings);
  const allowed = (await reminders.permission()) === 'granted';
  for (const kind of REMINDER_KINDS) {
    const time = settings[`${kind}Reminder`];
    await (allowed && time ? reminders.schedule(time, kind) : reminders.cancel(kind));
  }
}

/**
 * Makes the system's schedule match the settings. Rebuilds take turns, so the last time chosen is
 * the one that stays. One that fails is made good when the app next comes to the front.
 */
export function rebuildReminders(): void {
  queue = queue.then(rebuild).catch(() => {});
}
