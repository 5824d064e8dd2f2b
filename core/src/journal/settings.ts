import type { Settings } from './schemas';

/** What holds until the user chooses. Defaults are never stored, so they never sync. */
export const DEFAULT_SETTINGS: Settings = {
  morningReminder: null,
  eveningReminder: null,
  latitudes: [],
  lenses: true,
  lookBack: true,
};

export const SUGGESTED_REMINDERS = { morning: '07:00', evening: '21:00' } as const;
