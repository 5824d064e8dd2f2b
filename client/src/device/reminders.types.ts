export type ReminderKind = 'morning' | 'evening';

export type Reminders = {
  /** False in a browser, which cannot schedule a notification. */
  available: boolean;
  requestPermission: () => Promise<boolean>;
  /** Sets the one daily reminder of this kind, at a local `HH:mm`. */
  schedule: (time: string, kind: ReminderKind) => Promise<void>;
  cancel: (kind: ReminderKind) => Promise<void>;
};
