import { canRank, centredRanks, clamp, dot } from './numbers';
import { explainedShareTail } from './tails';

export type Spearman = { rho: number; p: number };

/** For ranks that are already centred, and that vary on both sides. */
export function spearmanOfRanks(x: number[], y: number[]): Spearman {
  const rho = clamp(dot(x, y) / Math.sqrt(dot(x, x) * dot(y, y)), -1, 1);
  return { rho, p: explainedShareTail(rho * rho, 1, x.length - 2) };
}

/** Rank correlation with ties, and its textbook two-sided p. Null where it is undefined. */
export function spearman(x: number[], y: number[]): Spearman | null {
  if (x.length < 3 || x.length !== y.length || !canRank(x) || !canRank(y)) return null;
  return spearmanOfRanks(centredRanks(x), centredRanks(y));
}
