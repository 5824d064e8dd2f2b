/** A `YYYY-MM-DD` label. All arithmetic is in UTC, so no zone or clock change can move a day. */
export type DateLabel = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function dayNumber(date: DateLabel): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDayNumber(day: number): DateLabel {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: DateLabel, days: number): DateLabel {
  return dateOfDayNumber(dayNumber(date) + days);
}

export function daysBetween(from: DateLabel, to: DateLabel): number {
  return dayNumber(to) - dayNumber(from);
}
