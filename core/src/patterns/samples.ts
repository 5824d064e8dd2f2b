import { dayNumber } from '../dates';
import type { DateLabel } from '../dates';
import { WEATHER_TAGS } from '../journal/entries';
import type { Weather } from '../journal/entries';
import { MIN_TAG_DAYS } from './thresholds';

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
  /** Used, but too seldom to compare. Their days are not in `weather`. */
  rareTags: Weather[];
};

function isReal(value: number | null): value is number {
  return Number.isFinite(value);
}

/** For each factor, the days that have both it and energy, oldest first. */
export function takeSamples(days: PatternDay[]): Samples {
  const moon: Sample<number>[] = [];
  const daylight: Sample<number>[] = [];
  const tagged: Sample<Weather>[] = [];
  const tagDays = new Map<Weather, number>();

  for (const entry of [...days].sort((a, b) => (a.date < b.date ? -1 : 1))) {
    const { energy, weather } = entry;
    const day = dayNumber(entry.date);
    if (!isReal(energy) || !isReal(day)) continue;
    if (isReal(entry.moon)) moon.push({ day, energy, value: entry.moon });
    if (isReal(entry.daylight)) daylight.push({ day, energy, value: entry.daylight });
    if (!weather) continue;
    tagged.push({ day, energy, value: weather });
    tagDays.set(weather, (tagDays.get(weather) ?? 0) + 1);
  }

  const rareTags = WEATHER_TAGS.filter((tag) => (tagDays.get(tag) ?? Infinity) < MIN_TAG_DAYS);
  const weather = tagged.filter(({ value }) => !rareTags.includes(value));
  return { moon, daylight, weather, rareTags };
}
