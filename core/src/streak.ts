import { addDays, dateOfDayNumber, dayNumber } from './dates';
import type { DateLabel } from './dates';

export const DAYS_PER_EMBER = 7;

/** Flying west can put a finished day ahead of today. Any further is a wrong clock. */
const DAYS_AHEAD_THAT_COUNT = 2;

export type Streak = { current: number; embers: number; lastCompleteDate: DateLabel | null };
export type DayMark = 'complete' | 'forgiven' | 'missed' | 'open';
export type StreakSummary = Streak & { week: { date: DateLabel; mark: DayMark }[] };

/** Replays the days oldest first. Days from `firstOpen` on are never missed. */
function replay(
  completeDates: Iterable<DateLabel>,
  today: DateLabel,
  firstOpen: DateLabel,
): Streak & { forgiven: Set<number> } {
  const horizon = dayNumber(today) + DAYS_AHEAD_THAT_COUNT;
  const open = dayNumber(firstOpen);
  const days = Int32Array.from(new Set(completeDates), dayNumber)
    .filter((day) => day <= horizon)
    .sort();
  const forgiven = new Set<number>();
  let current = 0;
  let embers = 0;
  let run = 0;

  days.forEach((day, index) => {
    current += 1;
    run += 1;
    if (run % DAYS_PER_EMBER === 0) embers += 1;

    const gapEnd = Math.min(days[index + 1] ?? open, open);
    for (let missed = day + 1; missed < gapEnd && current > 0; missed += 1) {
      run = 0;
      if (embers === 0) current = 0;
      else {
        embers -= 1;
        forgiven.add(missed);
      }
    }
  });

  const last = days[days.length - 1];
  return {
    current,
    embers,
    lastCompleteDate: last === undefined ? null : dateOfDayNumber(last),
    forgiven,
  };
}

export function computeStreak(
  completeDates: Iterable<DateLabel>,
  today: DateLabel,
  firstOpen: DateLabel = today,
): Streak {
  const { current, embers, lastCompleteDate } = replay(completeDates, today, firstOpen);
  return { current, embers, lastCompleteDate };
}

/** The streak, with how each of the last seven days counted. */
export function summariseStreak(
  completeDates: DateLabel[],
  today: DateLabel,
  firstOpen: DateLabel,
): StreakSummary {
  const { forgiven, ...streak } = replay(completeDates, today, firstOpen);
  const markOf = (date: DateLabel): DayMark => {
    if (completeDates.includes(date)) return 'complete';
    if (date >= firstOpen) return 'open';
    return forgiven.has(dayNumber(date)) ? 'forgiven' : 'missed';
  };
  const dates = Array.from({ length: 7 }, (_, index) => addDays(today, index - 6));
  return { ...streak, week: dates.map((date) => ({ date, mark: markOf(date) })) };
}
