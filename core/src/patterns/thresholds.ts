export const MIN_DAYS = 21;
export const MIN_EFFECT = 0.3;
export const STRONG_EFFECT = 0.5;
export const MAX_P = 0.05;

/** A rarer weather tag is left out, with its days. */
export const MIN_TAG_DAYS = 3;

/** In hours or moon fraction. Ranks would turn the equator's few seconds of change into a trend. */
export const MIN_FACTOR_RANGE = 0.05;
