// Bugsnag's Expo library cannot load in a browser, so the web app reports nothing.

export function startCrashReports(): void {}

export const reportCrash: (error: unknown) => void = () => {};

export async function forgetCrashReports(): Promise<void> {}
