export type Credentials = { token: string; userId: string };

export type TokenStore = {
  read: () => Promise<Credentials | null>;
  write: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
};

export const TOKEN_KEY = 'morning-journal.session';
