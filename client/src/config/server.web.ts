/** The API serves the web app too, except under Expo's dev server. */
export function serverUrl(): string | null {
  const own = __DEV__ ? `http://${location.hostname}:4000` : location.origin;
  return process.env.EXPO_PUBLIC_API_URL || own;
}
