import { UNTIMED_STILLNESS } from '@morning/core/journal/newEntry';
import type { Morning, Stillness } from '@morning/core/journal/schemas';
import type { UseFormReturn } from 'react-hook-form';
import { clock } from '@/device/clock';

export type StillnessControls = {
  /** When the running timer ends. A stored instant stays right while the app is asleep. */
  endsAt: number | null;
  choose: (choice: Partial<Pick<Stillness, 'mode' | 'plannedMin'>>) => void;
  start: () => void;
  /** Stops the timer and records the time sat so far. */
  pause: () => void;
};

export function secondsLeft(
  { plannedMin, completedSec }: Stillness,
  endsAt: number | null,
): number {
  const planned = plannedMin * 60;
  const left = endsAt === null ? planned - completedSec : Math.ceil((endsAt - clock.now()) / 1000);
  return Math.min(planned, Math.max(0, left));
}

export function stillnessControls(
  form: UseFormReturn<Morning>,
  endsAt: number | null,
  setEndsAt: (endsAt: number | null) => void,
): StillnessControls {
  const current = (): Stillness => form.getValues('stillness') ?? UNTIMED_STILLNESS;

  function update(change: Partial<Stillness>): void {
    const next = { ...current(), ...change };
    form.setValue('stillness', { ...next, skipped: secondsLeft(next, null) > 0 });
  }

  return {
    endsAt,
    choose: update,
    start() {
      const seconds = secondsLeft(current(), null) || current().plannedMin * 60;
      setEndsAt(clock.now() + seconds * 1000);
    },
    pause() {
      if (endsAt === null) return;
      update({ completedSec: current().plannedMin * 60 - secondsLeft(current(), endsAt) });
      setEndsAt(null);
    },
  };
}
