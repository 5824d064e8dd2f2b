import { addDays } from '../dates';
import type { DateLabel } from '../dates';

export type Interval = 'year' | 'month' | 'week';

/** The same day of an earlier month. It may name no real date, and then matches no morning. */
function monthsBefore(date: DateLabel, months: number): string {
  const month = new Date(`${date.slice(0, 8)}01`);
  month.setUTCMonth(month.getUTCMonth() - months);
  return month.toISOString().slice(0, 8) + date.slice(8);
}

function anniversaries(today: DateLabel): Map<DateLabel, Interval> {
  return new Map([
    [monthsBefore(today, 12), 'year'],
    [monthsBefore(today, 1), 'month'],
    [addDays(today, -7), 'week'],
  ]);
}

export function intervalOf(date: DateLabel, today: DateLabel): Interval | null {
  return anniversaries(today).get(date) ?? null;
}

/**
 * The mornings to look back to, in the order in which to try them: a year, a month and a week
 * ago, then every earlier one from a random start. `roll` is from 0 up to 1.
 */
export function lookBackDates(finished: DateLabel[], today: DateLabel, roll: number): DateLabel[] {
  const earlier = finished.filter((date) => date < today);
  const start = Math.floor(roll * earlier.length);
  return [...anniversaries(today).keys()]
    .filter((date) => earlier.includes(date))
    .concat(earlier.slice(start), earlier.slice(0, start));
}
