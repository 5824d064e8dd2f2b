import { clamp, extent, groupBy, mean } from './numbers';
import type { Sample } from './samples';

/** Past this many days, neighbours share a dot, so a chart costs the same however long the journal. */
export const MAX_DOTS = 100;
const COLUMNS = MAX_DOTS / 5;

/** In energy levels: the room between days that would hide each other, and for all of them. */
const FAN = { step: 0.21, height: 0.72 };

const HOUR_STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 3, 4, 6];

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

function fanOut(cell: Sample<number>[]): Dot[] {
  const step = Math.min(FAN.step, FAN.height / Math.max(1, cell.length - 1));
  return cell.map(({ value, energy }, index) => ({
    x: value,
    y: energy + step * (index - (cell.length - 1) / 2),
    days: 1,
  }));
}

function merge(cell: Sample<number>[]): Dot[] {
  return [{ x: mean(valuesOf(cell)), y: cell[0]!.energy, days: cell.length }];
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
  const axis = extent(ticks);
  const merged = samples.length > MAX_DOTS;
  const cells = groupBy(
    samples,
    ({ value, energy }) => energy * COLUMNS + slotOf(value, axis, COLUMNS),
  );
  const dots = [...cells.values()].flatMap(merged ? merge : fanOut);
  return { ticks, dots, merged, bands: averageByBand(samples) };
}
