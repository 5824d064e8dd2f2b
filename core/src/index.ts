export { computeStreak } from './streak';
