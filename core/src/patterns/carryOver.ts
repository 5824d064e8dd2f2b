import { dot, mean } from './numbers';

/** The share of energy's variance that is taken to be slow drift, and what a day keeps of it. */
const DRIFT = { share: 0.1, decay: 0.97 };

export type CarryOver = {
  /** The correlation between the energy of one day and the next. */
  phi: number;
  /** The variance of Σ weight × energy, where independent days would give Σ weight². */
  varianceOf: (weights: number[]) => number;
};

/** Σ wᵢ·wⱼ·decay^(days apart) over all pairs, in one pass. `kept` is the decay across each gap. */
function pairSum(weights: number[], kept: number[]): number {
  let carried = 0;
  return weights.reduce((total, weight, index) => {
    const withEarlier = weight * (weight + 2 * carried);
    carried = (kept[index] ?? 0) * (carried + weight);
    return total + withEarlier;
  }, 0);
}

/** How far energy lingers from day to day. Takes ascending day numbers and their centred ranks. */
export function measureCarryOver(days: number[], ranks: number[]): CarryOver {
  const gaps = days.slice(1).map((day, index) => Math.max(1, day - days[index]!));
  const betweenRows = Math.max(0, dot(ranks.slice(1), ranks) / dot(ranks, ranks));
  const phi = betweenRows ** mean(gaps.map((gap) => 1 / gap));
  const quick = gaps.map((gap) => phi ** gap);
  const slow = gaps.map((gap) => DRIFT.decay ** gap);
  return {
    phi,
    varianceOf: (weights) =>
      (1 - DRIFT.share) * pairSum(weights, quick) + DRIFT.share * pairSum(weights, slow),
  };
}
