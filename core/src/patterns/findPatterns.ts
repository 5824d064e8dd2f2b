import type { Weather } from '../journal/entries';
import { measureCarryOver } from './carryOver';
import type { CarryOver } from './carryOver';
import { kruskalWallisOfRanks } from './kruskalWallis';
import { canRank, centredRanks, dot, extent, sum } from './numbers';
import { takeSamples } from './samples';
import type { PatternDay, Sample } from './samples';
import { spearmanOfRanks } from './spearman';
import { MIN_DAYS, MIN_FACTOR_RANGE } from './thresholds';
import { judge, untested } from './verdict';
import type { Tested, Untested } from './verdict';

export type SkyFinding = Untested | Tested;
export type WeatherFinding = Untested | (Tested & { H: number });
export type Findings = { moon: SkyFinding; daylight: SkyFinding; weather: WeatherFinding };

function rankEnergy(samples: Sample<unknown>[]): Untested | (CarryOver & { ranks: number[] }) {
  const energy = samples.map((sample) => sample.energy);
  if (samples.length < MIN_DAYS) return untested(samples.length, 'too_few_days');
  if (!canRank(energy)) return untested(samples.length, 'constant_energy');
  const ranks = centredRanks(energy);
  const days = samples.map(({ day }) => day);
  return { ranks, ...measureCarryOver(days, ranks) };
}

export function testSky(samples: Sample<number>[]): SkyFinding {
  const energy = rankEnergy(samples);
  if ('reason' in energy) return energy;
  const n = samples.length;
  const values = samples.map(({ value }) => value);
  const [low, high] = extent(values);
  if (high - low < MIN_FACTOR_RANGE) return untested(n, 'constant_factor');

  const ranks = centredRanks(values);
  const { rho, p } = spearmanOfRanks(ranks, energy.ranks);
  const inflation = energy.varianceOf(ranks) / dot(ranks, ranks);
  return judge({ n, effect: rho, pTextbook: p, phi: energy.phi, inflation }, rho * rho, 1);
}

export function testWeather(samples: Sample<Weather>[]): WeatherFinding {
  const tags = [...new Set(samples.map(({ value }) => value))];
  const energy = rankEnergy(samples);
  if ('reason' in energy) return energy;
  const n = samples.length;
  const terms = tags.length - 1;
  if (terms < 1) return untested(n, 'constant_factor');

  const members = tags.map((tag) => samples.map(({ value }) => Number(value === tag)));
  const { H, p } = kruskalWallisOfRanks(
    members.map((member) => energy.ranks.filter((_, index) => member[index])),
  );
  const spread = (member: number[]): number => energy.varianceOf(member) / sum(member);
  const inflation = (sum(members.map(spread)) - spread(samples.map(() => 1))) / terms;
  const effect = Math.min(1, Math.sqrt(Math.max(0, (H - terms) / (n - tags.length))));
  const evidence = { n, effect, pTextbook: p, phi: energy.phi, inflation };
  return { ...judge(evidence, H / (n - 1), terms), H };
}

/** Tests energy against each factor. Takes one entry a date, in any order. */
export function findPatterns(days: PatternDay[]): Findings {
  const { moon, daylight, weather } = takeSamples(days);
  return { moon: testSky(moon), daylight: testSky(daylight), weather: testWeather(weather) };
}
