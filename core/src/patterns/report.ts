import type { DateLabel } from '../dates';
import type { Weather } from '../journal/entries';
import type { LatitudeHistory } from '../latitude';
import { dayFactors } from './factors';
import { testSky, testWeather } from './findPatterns';
import { takeSamples } from './samples';
import type { PatternDay, Sample } from './samples';
import { hourTicks, MOON_TICKS, plotScatter } from './scatter';
import type { Scatter } from './scatter';
import { plotWeather } from './tagSpread';
import type { WeatherPlot } from './tagSpread';
import type { Strength, Tested, Untested } from './verdict';

export type Factor = 'moon' | 'daylight' | 'weather';
export type LoggedDay = { date: DateLabel; energy: number; weather: Weather | null };

/** What would let a card be tested, or null once it has been. */
export type Lack = Untested['reason'] | 'no_latitude' | 'too_few_tags' | 'one_tag' | null;

/** It carries no figure but its count, so that no screen can tease a near miss. */
export type QuietCard = { shown: false; n: number; lack: Lack };

export type ShownCard<Plot> = {
  shown: true;
  n: number;
  label: Strength;
  effect: number;
  p: number;
  plot: Plot;
};

export type SkyCard = QuietCard | ShownCard<Scatter>;
export type WeatherCard = QuietCard | (ShownCard<WeatherPlot> & { H: number });

/** All that the three cards show. Its size does not grow with the journal. */
export type PatternsReport = {
  moon: SkyCard;
  daylight: SkyCard;
  weather: WeatherCard;
  rareTags: Weather[];
};

function quiet({ n, effect, reason }: Untested | Tested): QuietCard {
  return { shown: false, n, lack: effect === null ? reason : null };
}

function shown<Plot>(
  { n, label, effect, p }: Tested & { shown: true },
  plot: Plot,
): ShownCard<Plot> {
  return { shown: true, n, label, effect, p, plot };
}

function skyCard(samples: Sample<number>[], ticks: () => number[]): SkyCard {
  const finding = testSky(samples);
  return finding.shown ? shown(finding, plotScatter(samples, ticks())) : quiet(finding);
}

function weatherCard(samples: Sample<Weather>[]): WeatherCard {
  const finding = testWeather(samples);
  if (finding.shown) return { ...shown(finding, plotWeather(samples)), H: finding.H };
  if (finding.reason === 'too_few_days') return { ...quiet(finding), lack: 'too_few_tags' };
  if (finding.reason === 'constant_factor') return { ...quiet(finding), lack: 'one_tag' };
  return quiet(finding);
}

export function withFactors(
  { date, energy, weather }: LoggedDay,
  latitudes: LatitudeHistory,
): PatternDay {
  const { moonIllumination: moon, daylightHours: daylight } = dayFactors(date, latitudes, weather);
  return { date, energy, weather, moon, daylight };
}

export function buildReport(days: PatternDay[]): PatternsReport {
  const { moon, daylight, weather, rareTags } = takeSamples(days);
  return {
    moon: skyCard(moon, () => MOON_TICKS),
    daylight:
      daylight.length === 0
        ? { shown: false, n: 0, lack: 'no_latitude' }
        : skyCard(daylight, () => hourTicks(daylight)),
    weather: weatherCard(weather),
    rareTags,
  };
}
