import { dayNumber } from '../dates';
import type { DateLabel } from '../dates';

const PER_DAY = 3;

/** Each day takes the next three, so none comes back until all have had a turn. */
export function lensesOn<Lens>(date: DateLabel, all: readonly Lens[]): Lens[] {
  return Array.from({ length: PER_DAY }, (_, field) =>
    all.at((dayNumber(date) * PER_DAY + field) % all.length)!,
  );
}

/** Gives one field the next lens that no field has. Swapping on and on reaches them all. */
export function swapLens<Lens>(shown: Lens[], field: number, all: readonly Lens[]): Lens[] {
  const from = all.indexOf(shown[field]!) + 1;
  const next = [...all.slice(from), ...all].find((lens) => !shown.includes(lens))!;
  return shown.map((lens, index) => (index === field ? next : lens));
}
