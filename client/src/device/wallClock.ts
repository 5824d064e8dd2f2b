import { systemWallClock } from './systemWallClock';

/** What the wall clock reads, as `YYYY-MM-DDTHH:mm…`. */
export function wallClock(at: number, timeZone: () => string): string {
  try {
    const parts = new Intl.DateTimeFormat('en-US', {
      timeZone: timeZone(),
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
    return systemWallClock(at);
  }
}
