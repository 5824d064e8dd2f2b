import { HOUR_MS, MINUTE_MS } from '@morning/core/dates';
import type { LocalHour } from '@morning/core/journal/schedule';
import { wallClock } from './wallClock';

/** The one clock for the whole app. Tests replace `now` and `timeZone`. */
export const clock = {
  now: (): number => Date.now(),
  /** Asked afresh each time: Hermes keeps the zone of `Date` until a restart. */
  timeZone: (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** The wall clock at an instant, with the time as `HH:mm`. */
export function localTime(at: number = clock.now()): LocalHour & { time: string } {
  const wall = wallClock(at, clock.timeZone);
  const hour = Number(wall.slice(11, 13));
  const minute = Number(wall.slice(14, 16));
  return {
    date: wall.slice(0, 10),
    hour,
    time: wall.slice(11, 16),
    dayStartedAt: at - (at % MINUTE_MS) - hour * HOUR_MS - minute * MINUTE_MS,
  };
}
