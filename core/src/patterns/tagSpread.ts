import { ENERGY_LEVELS, WEATHER_TAGS } from '../journal/entries';
import type { Weather } from '../journal/entries';
import { centredRanks, mean } from './numbers';
import type { Sample } from './samples';

export type TagSpread = {
  tag: Weather;
  days: number;
  /** How many of those days had energy 1, 2, 3, 4 and 5. */
  counts: number[];
  median: number;
};

export type WeatherPlot = { tags: TagSpread[]; highest: Weather; lowest: Weather };

function median(values: number[]): number {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** Takes the days that were compared: two tags or more. */
export function plotWeather(samples: Sample<Weather>[]): WeatherPlot {
  const energy = samples.map((sample) => sample.energy);
  const ranks = centredRanks(energy);
  const under = (tag: Weather, values: number[]): number[] =>
    values.filter((_, index) => samples[index]?.value === tag);
  const tags = WEATHER_TAGS.filter((tag) => samples.some(({ value }) => value === tag));

  // Mean rank is what the test compared, and it still differs where the medians tie.
  const ascending = tags
    .map((tag) => ({ tag, rank: mean(under(tag, ranks)) }))
    .sort((a, b) => a.rank - b.rank);

  return {
    tags: tags.map((tag) => {
      const levels = under(tag, energy);
      const counts = ENERGY_LEVELS.map((level) => levels.filter((one) => one === level).length);
      return { tag, days: levels.length, counts, median: median(levels) };
    }),
    lowest: ascending[0]!.tag,
    highest: ascending[ascending.length - 1]!.tag,
  };
}
