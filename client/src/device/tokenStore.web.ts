import { TOKEN_KEY } from './tokenStore.types';
import type { TokenStore } from './tokenStore.types';

/** A browser has no keychain. Like the journal itself, this is private to the page's origin. */
export const tokenStore: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem(TOKEN_KEY) ?? 'null'),
  write: async (credentials) => localStorage.setItem(TOKEN_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
