import type { Reminders } from './reminders.types';

export const reminders: Reminders = {
  available: false,
  requestPermission: async () => false,
  schedule: async () => {},
  cancel: async () => {},
};
