import { dot } from './numbers';

/** The share of energy's variance that is taken to be slow drift, and what a day keeps of it. */
const DRIFT = { share: 0.1, decay: 0.97 };

export type CarryOver = {
  /** The correlation between the energy of one day and the next. */
  phi: number;
  /** The variance of Σ weight × energy, where independent days would give Σ weight². */
  varianceOf: (weights: number[]) => number;
};

function gapAfter(days: number[], index: number): number {
  return Math.max(1, (days[index + 1] ?? 0) - days[index]!);
}

/** Σ wᵢ·wⱼ·decay^(days apart) over all pairs, in one pass. */
function pairSum(weights: number[], days: number[], decay: number): number {
  let carried = 0;
  let total = 0;
  for (let index = 0; index < weights.length; index += 1) {
    const weight = weights[index]!;
    const gap = gapAfter(days, index);
    total += weight * (weight + 2 * carried);
    // Nearly every gap is one day, and a power is slow.
    carried = (gap === 1 ? decay : decay ** gap) * (carried + weight);
  }
  return total;
}

/** How far energy lingers from day to day. Takes ascending day numbers and their centred ranks. */
export function measureCarryOver(days: number[], ranks: number[]): CarryOver {
  let withNext = 0;
  let nearness = 0;
  for (let index = 0; index < days.length - 1; index += 1) {
    withNext += ranks[index]! * ranks[index + 1]!;
    nearness += 1 / gapAfter(days, index);
  }
  const phi = Math.max(0, withNext / dot(ranks, ranks)) ** (nearness / (days.length - 1));
  return {
    phi,
    varianceOf: (weights) =>
      (1 - DRIFT.share) * pairSum(weights, days, phi) +
      DRIFT.share * pairSum(weights, days, DRIFT.decay),
  };
}
