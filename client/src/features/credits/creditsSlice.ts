import type { Entitlement } from '@morning/core/api/entitlement';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction, WithSlice } from '@reduxjs/toolkit';
import { accountChanged } from '@/features/account/accountSlice';
import { rootReducer } from '@/features/store/store';
import type { AppState } from '@/features/store/store';

export type Credits = {
  /** The server's latest word. The app never counts credits or days itself. */
  entitlement: Entitlement | null;
  /** The latest attempt to fetch it failed. */
  unreachable: boolean;
  /** A purchase is waiting for the server's answer. */
  unconfirmed: boolean;
};

const initialState: Credits = { entitlement: null, unreachable: false, unconfirmed: false };

const slice = createSlice({
  name: 'credits',
  initialState,
  reducers: {
    entitlementReceived(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
      state.unreachable = false;
    },
    entitlementRecalled(state, { payload }: PayloadAction<Entitlement | null>) {
      state.entitlement ??= payload;
    },
    entitlementMissed(state) {
      state.unreachable = true;
    },
    receiptsSent(state, { payload }: PayloadAction<{ unconfirmed: boolean }>) {
      state.unconfirmed = payload.unconfirmed;
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
});

declare module '@/features/store/store' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface LateSlices extends WithSlice<typeof slice> {}
}

export const { entitlementReceived, entitlementRecalled, entitlementMissed, receiptsSent } =
  slice.actions;

export const selectCredits: (state: AppState) => Credits =
  slice.injectInto(rootReducer).selectSlice;
