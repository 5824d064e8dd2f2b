import { getMoonIllumination, getPosition } from 'suncalc';
import { HOUR_MS } from './dates';
import type { DateLabel } from './dates';

const { PI, acos, asin, cos, sin } = Math;
const RADIANS = PI / 180;

/** The sun's centre at sunrise, allowing for its width and for refraction. */
const HORIZON = -0.833 * RADIANS;

function noonUtc(date: DateLabel): Date {
  return new Date(Date.parse(date) + 12 * HOUR_MS);
}

/** The lit share of the moon at 12:00 UTC, from 0 (new) to 1 (full). */
export function moonIllumination(date: DateLabel): number {
  return getMoonIllumination(noonUtc(date)).fraction;
}

/** Read from where the noon sun stands over the equator, since suncalc does not export it. */
function sunDeclination(date: DateLabel): number {
  const { altitude, azimuth } = getPosition(noonUtc(date), 0, 0);
  return asin(cos(altitude * RADIANS) * cos(azimuth * RADIANS));
}

/**
 * Hours from sunrise to sunset at longitude 0, by the sunrise equation. suncalc's own sunrise and
 * sunset go astray where the midnight sun grazes the horizon: 2.8 hours at 66° on 2018-06-30.
 */
export function daylightHours(latitude: number, date: DateLabel): number {
  const sun = sunDeclination(date);
  const place = latitude * RADIANS;
  const halfDayCosine = (sin(HORIZON) - sin(place) * sin(sun)) / (cos(place) * cos(sun));
  return (24 * acos(Math.min(1, Math.max(-1, halfDayCosine)))) / PI;
}
