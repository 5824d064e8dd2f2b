import type { Reminders } from './reminders.types';

export const reminders: Reminders = {
  available: false,
  permission: async () => 'denied',
  requestPermission: async () => false,
  openSystemSettings: async () => {},
  schedule: async () => {},
  cancel: async () => {},
  onTap: () => () => {},
};
