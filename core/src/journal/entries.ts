export const STILLNESS_MODES = ['silence', 'breaths', 'body_scan', 'screen_free'] as const;
export const STILLNESS_MINUTES = { min: 1, max: 10, initial: 3 } as const;
export const WEATHER_TAGS = ['sunny', 'partly_cloudy', 'overcast', 'rain', 'snow'] as const;
export const ENERGY_LEVELS = [1, 2, 3, 4, 5] as const;
export const MAX_LATITUDE = 66;

export type Weather = (typeof WEATHER_TAGS)[number];
export type MorningStatus = 'not_started' | 'in_progress' | 'done';
export type EveningStatus = 'not_started' | 'done';
