export { mentionsCrisis } from './crisis';
export { parseLatitude } from './latitude';
export { findPatterns } from './patterns/findPatterns';
export { kruskalWallis } from './patterns/kruskalWallis';
export { spearman } from './patterns/spearman';
export { daylightHours, moonIllumination } from './sky';
export { computeStreak } from './streak';
