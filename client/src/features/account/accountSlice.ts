import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction, WithSlice } from '@reduxjs/toolkit';
import type { Identity } from '@/device/tokenStore.types';
import { rootReducer } from '@/features/store/store';
import type { AppState } from '@/features/store/store';

export type Account =
  | { status: 'loading' }
  /** `byServer` where the session ended without the user asking. */
  | { status: 'signedOut'; byServer?: boolean }
  /** The device holds another account's journal, and the user has yet to say what becomes of it. */
  | { status: 'deciding' }
  | ({ status: 'signedIn' } & Identity);

const slice = createSlice({
  name: 'account',
  initialState: { status: 'loading' } as Account,
  reducers: { accountChanged: (_state, { payload }: PayloadAction<Account>) => payload },
});

declare module '@/features/store/store' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface LateSlices extends WithSlice<typeof slice> {}
}

export const { accountChanged } = slice.actions;

/** Leaves the token out. */
export function signedInAs({ userId, provider, standIn }: Identity): PayloadAction<Account> {
  return accountChanged({ status: 'signedIn', userId, provider, standIn });
}

export const selectAccount: (state: AppState) => Account =
  slice.injectInto(rootReducer).selectSlice;
