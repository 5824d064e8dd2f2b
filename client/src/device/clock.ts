import { HOUR_MS, MINUTE_MS } from '@morning/core/dates';
import type { LocalHour } from '@morning/core/journal/schedule';

/** The one clock for the whole app. Tests replace `now` and `timeZone`. */
export const clock = {
  now: (): number => Date.now(),
  /** Asked afresh each time: Hermes keeps the zone of `Date` until a restart. */
  timeZone: (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** The wall clock at an instant, with the time as `HH:mm`. */
export function localTime(at: number = clock.now()): LocalHour & { time: string } {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone: clock.timeZone(),
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(at);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return {
    date: `${year}-${month}-${day}`,
    hour: Number(hour),
    time: `${hour}:${minute}`,
    dayStartedAt: at - (at % MINUTE_MS) - Number(hour) * HOUR_MS - Number(minute) * MINUTE_MS,
  };
}
