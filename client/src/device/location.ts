import * as Location from 'expo-location';
import { LOCATION_MAX_AGE_MS, LOCATION_TIMEOUT_MS } from './location.types';
import type { LocateLatitude } from './location.types';

async function findPosition(): Promise<Location.LocationObject> {
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: LOCATION_MAX_AGE_MS })) ??
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Lowest })
  );
}

export const locateLatitude: LocateLatitude = async () => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    // expo-location has no time limit of its own, and indoors a fix may never come.
    const timeUp = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    });
    return (await Promise.race([findPosition(), timeUp]))?.coords.latitude ?? 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
};
