import { HOUR_MS, MINUTE_MS } from '@morning/core/dates';
import type { LocalHour } from '@morning/core/journal/schedule';

/** The one clock for the whole app. Tests replace `now` and `timeZone`. */
export const clock = {
  now: (): number => Date.now(),
  /** Asked afresh each time: Hermes keeps the zone of `Date` until a restart. */
  timeZone: (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** What the wall clock reads, as `YYYY-MM-DDTHH:mm…`. */
function wallClock(at: number): string {
  try {
    const parts = new Intl.DateTimeFormat('en-US', {
      timeZone: clock.timeZone(),
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    }).formatToParts(at);
    const part = (name: string): number => Number(parts.find(({ type }) => type === name)?.value);
    return new Date(
      Date.UTC(part('year'), part('month') - 1, part('day'), part('hour'), part('minute')),
    ).toISOString();
  } catch {
    // A phone can report a zone that its own Intl refuses.
    return new Date(at - new Date(at).getTimezoneOffset() * MINUTE_MS).toISOString();
  }
}

/** The wall clock at an instant, with the time as `HH:mm`. */
export function localTime(at: number = clock.now()): LocalHour & { time: string } {
  const wall = wallClock(at);
  const hour = Number(wall.slice(11, 13));
  const minute = Number(wall.slice(14, 16));
  return {
    date: wall.slice(0, 10),
    hour,
    time: wall.slice(11, 16),
    dayStartedAt: at - (at % MINUTE_MS) - hour * HOUR_MS - minute * MINUTE_MS,
  };
}
