export const LOCATION_TIMEOUT_MS = 15_000;

/** An older fix could be from before a flight. */
export const LOCATION_MAX_AGE_MS = 3_600_000;

export type LocationFailure = 'denied' | 'unavailable';

/** One coarse fix. The longitude never leaves the module. */
export type LocateLatitude = () => Promise<number | LocationFailure>;
