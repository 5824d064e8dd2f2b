import type { Client, Config } from '@bugsnag/expo';
import { deleteItemAsync } from 'expo-secure-store';
import { scrubEvent } from './crashReportsScrub';
import { removeCacheFolder } from './files';

let client: Client | undefined;

export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- not evaluated without a key
  const Bugsnag: { start: (config: Config) => Client } = require('@bugsnag/expo');
  client ??= Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: scrubEvent,
  });
}

/** For an error that the app caught itself. */
export function reportCrash(error: unknown): void {
  client?.notify(error as Error, (event) => {
    event.severity = 'error';
  });
}

/** Removes unsent reports, and the device id that Bugsnag keeps though it is never sent. */
export async function forgetCrashReports(): Promise<void> {
  removeCacheFolder('bugsnag');
  await deleteItemAsync('bugsnag-anonymous-id');
}
