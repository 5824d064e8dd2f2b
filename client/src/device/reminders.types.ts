export const REMINDER_KINDS = ['morning', 'evening'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** `askable` means that the system will still show its prompt. */
export type ReminderPermission = 'granted' | 'askable' | 'denied';

export type Reminders = {
  /** False in a browser, which cannot schedule a notification. */
  available: boolean;
  permission: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Sets the one daily reminder of this kind, at a local `HH:mm`. */
  schedule: (time: string, kind: ReminderKind) => Promise<void>;
  cancel: (kind: ReminderKind) => Promise<void>;
  /** Hears each tap once, the one that started the app included. */
  onTap: (listener: (kind: ReminderKind) => void) => () => void;
};
