import type { DateLabel } from './dates';
import { MAX_LATITUDE } from './journal/entries';
import type { Settings } from './journal/schemas';

export type LatitudeHistory = Settings['latitudes'];

const TYPED = /^([+-]?)\s*([NS]?)\s*(\d+(?:\.\d*)?|\.\d+)\s*[°º˚]?\s*([NS]?)$/;

/** Arabic, Persian, Devanagari and full-width keypads type their own digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0xff10];

function toAscii(character: string): string {
  if ('−–—－'.includes(character)) return '-';
  if (',٫，．'.includes(character)) return '.';
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero === undefined ? character : String(code - zero);
}

/** Reads `52.5`, `-33,9` or `33.9° S`. Null for anything else, or beyond 66 either way. */
export function parseLatitude(text: string): number | null {
  const match = TYPED.exec(Array.from(text.trim().toUpperCase(), toAscii).join(''));
  if (!match) return null;
  const [, sign, before = '', digits, after = ''] = match;
  const side = before + after;
  const south = sign === '-' || side.includes('S');
  const north = sign === '+' || side.includes('N');
  const degrees = Number(digits);
  if ((north && south) || degrees > MAX_LATITUDE) return null;
  return south ? 0 - degrees : degrees;
}

/** A device's position, kept to one decimal and within range. */
export function approximateLatitude(exact: number): { latitude: number; clamped: boolean } {
  const degrees = Math.round(Math.abs(exact) * 10) / 10;
  const kept = Math.min(MAX_LATITUDE, degrees);
  return { latitude: exact < 0 ? 0 - kept : kept, clamped: kept < degrees };
}

export function latitudeOn(history: LatitudeHistory, date: DateLabel): number | null {
  let latitude = history[0]?.latitude ?? null;
  for (const stay of history) if (stay.from !== null && stay.from <= date) latitude = stay.latitude;
  return latitude;
}

/** A move holds from its date on. A correction (`from` is null) or a first latitude covers all days. */
export function changeLatitude(
  history: LatitudeHistory,
  latitude: number,
  from: DateLabel | null,
): LatitudeHistory {
  const earlier = from === null ? [] : history.filter((stay) => (stay.from ?? '') < from);
  const last = earlier[earlier.length - 1];
  if (!last) return [{ from: null, latitude }];
  return last.latitude === latitude ? earlier : [...earlier, { from, latitude }];
}
