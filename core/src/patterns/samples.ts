import { dayNumber } from '../dates';
import type { DateLabel } from '../dates';
import type { Weather } from '../journal/entries';

/** Null wherever nothing was logged, or no latitude is set. */
export type PatternDay = {
  date: DateLabel;
  energy: number | null;
  weather: Weather | null;
  moon: number | null;
  daylight: number | null;
};

export type Sample<Value> = { day: number; energy: number; value: Value };

export type Samples = {
  moon: Sample<number>[];
  daylight: Sample<number>[];
  weather: Sample<Weather>[];
};

function isReal(value: number | null): value is number {
  return Number.isFinite(value);
}

/** For each factor, the days that have both it and energy, oldest first. */
export function takeSamples(days: PatternDay[]): Samples {
  const samples: Samples = { moon: [], daylight: [], weather: [] };
  for (const { date, energy, moon, daylight, weather } of days) {
    const day = dayNumber(date);
    if (!isReal(energy) || !isReal(day)) continue;
    if (isReal(moon)) samples.moon.push({ day, energy, value: moon });
    if (isReal(daylight)) samples.daylight.push({ day, energy, value: daylight });
    if (weather) samples.weather.push({ day, energy, value: weather });
  }
  for (const list of Object.values(samples)) list.sort((a, b) => a.day - b.day);
  return samples;
}
