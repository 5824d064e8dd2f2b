import type { DateLabel } from '../dates';
import type { Weather } from '../journal/entries';
import { latitudeOn } from '../latitude';
import type { LatitudeHistory } from '../latitude';
import { daylightHours, moonIllumination } from '../sky';

export type DayFactors = {
  moonIllumination: number;
  daylightHours: number | null;
  weather: Weather | null;
};

/** Never stored: they follow from the date, so a corrected latitude corrects every day. */
export function dayFactors(
  date: DateLabel,
  latitudes: LatitudeHistory,
  weather: Weather | null,
): DayFactors {
  const latitude = latitudeOn(latitudes, date);
  return {
    moonIllumination: moonIllumination(date),
    daylightHours: latitude === null ? null : daylightHours(latitude, date),
    weather,
  };
}
