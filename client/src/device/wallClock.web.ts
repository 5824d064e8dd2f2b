// A browser's Date follows the zone, and its first use of Intl would slow the launch.
export { systemWallClock as wallClock } from './systemWallClock';
