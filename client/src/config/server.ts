import Constants from 'expo-constants';

/** In development the API runs on the machine that serves the bundle. */
function developmentServer(): string | null {
  const host = __DEV__ && Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return host ? `http://${host}:4000` : null;
}

/** Null in a build that was given no server. */
export function serverUrl(): string | null {
  return process.env.EXPO_PUBLIC_API_URL || developmentServer();
}
