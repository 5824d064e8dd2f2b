import { SUGGESTED_REMINDERS } from '@morning/core/journal/settings';
import { reminders } from '@/device/reminders';
import { REMINDER_KINDS } from '@/device/reminders.types';
import type { ReminderKind } from '@/device/reminders.types';
import { flagsSlice } from '@/features/flags/flagsSlice';
import { tryWrite } from '@/features/journal/tryWrite';
import { useAppDispatch } from '@/features/store/hooks';
import { journal } from '@/storage/journal';
import { saveSetting } from '@/storage/settings';

export type ReminderTimes = Record<ReminderKind, string>;

type Onboarding = { skip: () => void; setReminders: (times: ReminderTimes) => Promise<void> };

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const skip = (): void => void dispatch(flagsSlice.actions.onboarded());

  async function setReminders(times: ReminderTimes): Promise<void> {
    // The times are kept after a refusal too: Settings then shows how to allow them.
    await reminders.requestPermission().catch(() => false);
    // Saving a reminder setting is what schedules it.
    const save = journal.transaction(async (session) => {
      for (const kind of REMINDER_KINDS) {
        await saveSetting(session, `${kind}Reminder`, times[kind], {
          suggested: times[kind] === SUGGESTED_REMINDERS[kind],
        });
      }
    });
    if (await tryWrite(save)) skip();
  }

  return { skip, setReminders };
}
