import * as SecureStore from 'expo-secure-store';
import { TOKEN_KEY } from './tokenStore.types';
import type { TokenStore } from './tokenStore.types';

export const tokenStore: TokenStore = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(TOKEN_KEY)) ?? 'null'),
  write: (credentials) =>
    SecureStore.setItemAsync(TOKEN_KEY, JSON.stringify(credentials), {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
