import { dayNumber } from '../dates';
import type { DateLabel } from '../dates';
import { WEATHER_TAGS } from '../journal/entries';
import type { Weather } from '../journal/entries';
import { groupBy } from './numbers';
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

function realOrNull(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

/** For each factor, the days that have both it and energy, oldest first. */
export function takeSamples(days: PatternDay[]): Samples {
  const logged = days
    .map((entry) => ({ entry, day: dayNumber(entry.date) }))
    .filter(({ entry, day }) => Number.isFinite(entry.energy) && Number.isFinite(day))
    .sort((a, b) => a.day - b.day);
  const sample = <Value>(read: (entry: PatternDay) => Value | null): Sample<Value>[] =>
    logged
      .map(({ entry, day }) => ({ day, energy: entry.energy, value: read(entry) }))
      .filter((row): row is Sample<Value> => row.value !== null);

  const tagged = sample(({ weather }) => weather ?? null);
  const byTag = groupBy(tagged, ({ value }) => value);
  const rareTags = WEATHER_TAGS.filter(
    (tag) => (byTag.get(tag)?.length ?? Infinity) < MIN_TAG_DAYS,
  );
  return {
    moon: sample(({ moon }) => realOrNull(moon)),
    daylight: sample(({ daylight }) => realOrNull(daylight)),
    weather: tagged.filter(({ value }) => !rareTags.includes(value)),
    rareTags,
  };
}
