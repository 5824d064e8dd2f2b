import { useEffect, useState } from 'react';
import { onForeground } from '@/device/appState';
import { reminders } from '@/device/reminders';
import type { ReminderPermission } from '@/device/reminders.types';
import { rebuildReminders } from './rebuild';

type Permission = {
  /** Null until it is known, and in a browser. */
  permission: ReminderPermission | null;
  ask: () => Promise<void>;
};

export function useReminderPermission(): Permission {
  const [permission, setPermission] = useState<ReminderPermission | null>(null);

  useEffect(() => {
    if (!reminders.available) return;
    const check = (): void => void reminders.permission().then(setPermission);
    check();
    return onForeground(check);
  }, []);

  async function ask(): Promise<void> {
    await reminders.requestPermission();
    setPermission(await reminders.permission());
    rebuildReminders();
  }

  return { permission, ask };
}
