export function startCrashReports(): void {}
