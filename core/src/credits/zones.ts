import { DAY_MS, MINUTE_MS } from '../dates';
import type { DateLabel } from '../dates';

// Making a formatter costs far more than using one. Only the few hundred real zones get in.
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const known = formats.get(timeZone.toLowerCase());
  if (known) return known;
  const parts = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const format = new Intl.DateTimeFormat('en-US', { timeZone, ...parts });
  formats.set(timeZone.toLowerCase(), format);
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    formatFor(name);
    return true;
  } catch {
    return false;
  }
}

export function dateInZone(instant: number, timeZone: string): DateLabel {
  const [month, day, year] = formatFor(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/**
 * The first instant at which the local date is later than `date`. Found by bisection, because a
 * clock change can skip midnight or repeat it.
 */
export function endOfDateInZone(date: DateLabel, timeZone: string): number {
  let before = Date.parse(date) / MINUTE_MS;
  let after = before + (2 * DAY_MS) / MINUTE_MS;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (dateInZone(middle * MINUTE_MS, timeZone) > date) after = middle;
    else before = middle;
  }
  return after * MINUTE_MS;
}
