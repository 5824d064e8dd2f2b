import { explainedShareTail } from './tails';
import { MAX_P, MIN_EFFECT, STRONG_EFFECT } from './thresholds';

/** Fixed, so that setting a latitude never changes the moon's card. */
const CARDS = 3;

/** A floor, so that energy that follows a factor almost exactly always shows. */
const MIN_DF = 6;

export type Strength = 'moderate' | 'strong';

export type Untested = {
  n: number;
  effect: null;
  p: null;
  shown: false;
  label: null;
  reason: 'too_few_days' | 'constant_energy' | 'constant_factor';
};

type Evidence = {
  n: number;
  /** Spearman's ρ, or for weather its equivalent on the same scale. */
  effect: number;
  /** The p that independent days and a single test would give. */
  pTextbook: number;
  phi: number;
  /** How many logged days are worth one independent day. */
  inflation: number;
};

export type Tested = Evidence & { p: number; df: number } & (
    | { shown: true; label: Strength; reason: null }
    | { shown: false; label: null; reason: 'weak' | 'chance' }
  );

export function untested(n: number, reason: Untested['reason']): Untested {
  return { n, effect: null, p: null, shown: false, label: null, reason };
}

/** `share` is the part of the variance in energy's ranks that `terms` predictors explain. */
export function judge(evidence: Evidence, share: number, terms: number): Tested {
  const inflation = Math.max(1, evidence.inflation);
  const df = Math.max(MIN_DF, evidence.n / inflation - terms - 1);
  const p = Math.min(1, Math.max(evidence.pTextbook, CARDS * explainedShareTail(share, terms, df)));
  const figures = { ...evidence, inflation, df, p };
  const size = Math.abs(evidence.effect);

  if (size < MIN_EFFECT) return { ...figures, shown: false, label: null, reason: 'weak' };
  if (p >= MAX_P) return { ...figures, shown: false, label: null, reason: 'chance' };
  const label = size > STRONG_EFFECT ? 'strong' : 'moderate';
  return { ...figures, shown: true, label, reason: null };
}
