import { canRank, centredRanks, dot, sum } from './numbers';
import { chiSquareTail } from './tails';

export type KruskalWallis = { H: number; p: number };

/** For ranks that were centred over all the groups together, and that vary. */
export function kruskalWallisOfRanks(groups: number[][]): KruskalWallis {
  const count = sum(groups.map((ranks) => ranks.length));
  const between = sum(groups.map((ranks) => sum(ranks) ** 2 / ranks.length));
  const total = sum(groups.map((ranks) => dot(ranks, ranks)));
  const H = ((count - 1) * between) / total;
  return { H, p: chiSquareTail(H, groups.length - 1) };
}

/** The tie-corrected H and its textbook p. Null where it is undefined. */
export function kruskalWallis(groups: number[][]): KruskalWallis | null {
  const filled = groups.filter((group) => group.length > 0);
  const values = filled.flat();
  if (filled.length < 2 || !canRank(values)) return null;
  const ranks = centredRanks(values);
  return kruskalWallisOfRanks(filled.map((group) => ranks.splice(0, group.length)));
}
