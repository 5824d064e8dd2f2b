// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- jstat ships no types, and every workspace that imports this file needs them
/// <reference path="./jstat.d.ts" />
import jStat from 'jstat';
import { clamp } from './numbers';

/**
 * The chance that `terms` unrelated predictors explain at least this share of the variance: an F
 * test, which for one term is the two-sided t test.
 */
export function explainedShareTail(share: number, terms: number, df: number): number {
  return clamp(jStat.ibeta(clamp(1 - share, 0, 1), df / 2, terms / 2), 0, 1);
}

export function chiSquareTail(value: number, df: number): number {
  return clamp(1 - jStat.lowRegGamma(df / 2, value / 2), 0, 1);
}
