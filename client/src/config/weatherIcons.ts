import type { Weather } from '@morning/core/journal/entries';

export const WEATHER_ICONS = {
  sunny: 'sun',
  partly_cloudy: 'cloud-sun',
  overcast: 'cloud',
  rain: 'cloud-rain',
  snow: 'cloud-snow',
} as const satisfies Record<Weather, string>;
