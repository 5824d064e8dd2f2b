import type { Provider } from '@morning/core/api/auth';

export type Identity = { userId: string; provider: Provider; standIn: boolean };
export type Credentials = Identity & { token: string };

export type TokenStore = {
  read: () => Promise<Credentials | null>;
  write: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
};

export const TOKEN_KEY = 'morning-journal.session';
