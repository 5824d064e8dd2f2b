import { MINUTE_MS } from '@morning/core/dates';

/** The wall clock by the offset that `Date` reports. */
export function systemWallClock(at: number): string {
  return new Date(at - new Date(at).getTimezoneOffset() * MINUTE_MS).toISOString();
}
