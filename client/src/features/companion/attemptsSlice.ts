import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction, WithSlice } from '@reduxjs/toolkit';
import type { FailureCode } from '@/api/http';
import { accountChanged } from '@/features/account/accountSlice';
import { rootReducer } from '@/features/store/store';
import type { AppState } from '@/features/store/store';

/** `answered` covers the moment between saving a reply and reading it back. */
export type Attempt = 'sending' | 'answered' | FailureCode | 'storage' | 'noConsent';

/** By message id, for this launch only. A stored reply outranks whatever is here. */
type Attempts = Record<string, Attempt>;

const slice = createSlice({
  name: 'attempts',
  initialState: {} as Attempts,
  reducers: {
    attempted(state, { payload }: PayloadAction<{ id: string; attempt: Attempt }>) {
      state[payload.id] = payload.attempt;
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => ({})),
});

declare module '@/features/store/store' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface LateSlices extends WithSlice<typeof slice> {}
}

export const { attempted } = slice.actions;

export const selectAttempts: (state: AppState) => Attempts =
  slice.injectInto(rootReducer).selectSlice;
