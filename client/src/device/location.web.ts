import { LOCATION_MAX_AGE_MS, LOCATION_TIMEOUT_MS } from './location.types';
import type { LocateLatitude } from './location.types';

// expo-location's web version asks for permission by waiting for a fix, with no time limit.
export const locateLatitude: LocateLatitude = () =>
  new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(coords.latitude),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: false, maximumAge: LOCATION_MAX_AGE_MS, timeout: LOCATION_TIMEOUT_MS },
    ),
  );
