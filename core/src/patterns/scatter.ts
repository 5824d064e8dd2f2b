import { clamp, extent, groupBy, mean } from './numbers';
import type { Sample } from './samples';

/** Past this many days, neighbours share a dot, so a chart costs the same for any journal. */
export const MAX_DOTS = 100;

/** A dot's width as a share of the axis, and where it may sit about its level, best first. */
const DOT_WIDTH = 0.025;
const NUDGES = [0, 0.16, -0.16, 0.32, -0.32];

const MERGED_COLUMNS = 12;

const HOUR_STEPS = [0.1, 0.2, 0.5, 1, 2, 3, 4, 6];

export const MOON_TICKS = [0, 0.5, 1];

export type Dot = { x: number; y: number; days: number };
export type Band = { from: number; to: number; x: number; days: number; average: number };
export type Scatter = { ticks: number[]; dots: Dot[]; merged: boolean; bands: Band[] };

const valuesOf = (samples: Sample<number>[]): number[] => samples.map(({ value }) => value);

function slotOf(value: number, [low, high]: [number, number], slots: number): number {
  return clamp(Math.floor(((value - low) / (high - low)) * slots), 0, slots - 1);
}

/** Round hours that enclose the samples, few enough to label on a narrow phone. */
export function hourTicks(samples: Sample<number>[]): number[] {
  const [low, high] = extent(valuesOf(samples));
  const intervals = (size: number): number => Math.ceil(high / size) - Math.floor(low / size);
  const step = HOUR_STEPS.find((size) => intervals(size) <= (size < 1 ? 3 : 4)) ?? 12;
  return Array.from({ length: intervals(step) + 1 }, (_, index) =>
    Number(((Math.floor(low / step) + index) * step).toFixed(2)),
  );
}

/** A dot for each day, none hiding another. Null where too many pile up, as around a solstice. */
function spreadOut(samples: Sample<number>[], [low, high]: [number, number]): Dot[] | null {
  if (samples.length > MAX_DOTS) return null;
  const dots: Dot[] = [];
  for (const { value: x, energy } of samples) {
    const near = dots.filter((dot) => Math.abs(dot.x - x) < DOT_WIDTH * (high - low));
    const y = NUDGES.map((nudge) => energy + nudge).find((free) =>
      near.every((dot) => dot.y !== free),
    );
    if (y === undefined) return null;
    dots.push({ x, y, days: 1 });
  }
  return dots;
}

function mergeNeighbours(samples: Sample<number>[]): Dot[] {
  const range = extent(valuesOf(samples));
  const cells = groupBy(
    samples,
    ({ value, energy }) => energy * MERGED_COLUMNS + slotOf(value, range, MERGED_COLUMNS),
  );
  return [...cells.values()].map((cell) => ({
    x: mean(valuesOf(cell)),
    y: cell[0]!.energy,
    days: cell.length,
  }));
}

function averageByBand(samples: Sample<number>[]): Band[] {
  // Few days make narrow bands jump about.
  const count = samples.length < 60 ? 3 : 5;
  const range = extent(valuesOf(samples));
  return [...groupBy(samples, ({ value }) => slotOf(value, range, count)).values()]
    .map((band) => {
      const [from, to] = extent(valuesOf(band));
      const average = mean(band.map(({ energy }) => energy));
      return { from, to, x: mean(valuesOf(band)), days: band.length, average };
    })
    .sort((a, b) => a.x - b.x);
}

export function plotScatter(samples: Sample<number>[], ticks: number[]): Scatter {
  const single = spreadOut(samples, extent(ticks));
  return {
    ticks,
    dots: single ?? mergeNeighbours(samples),
    merged: single === null,
    bands: averageByBand(samples),
  };
}
