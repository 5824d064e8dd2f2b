import type { RecordId } from '@morning/core/records/record';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction, WithSlice } from '@reduxjs/toolkit';
import { accountChanged } from '@/features/account/accountSlice';
import { rootReducer } from '@/features/store/store';
import type { AppState } from '@/features/store/store';
import type { Progress } from './exchange';

export type SyncStatus = {
  running: boolean;
  /** Set while more pages are still to come down. */
  restore: Progress | null;
  problem: 'unreachable' | 'server' | 'storage' | null;
  refused: RecordId[];
  waiting: number;
  lastSyncAt: number | null;
  /** How often a sync has been asked for. `start` watches it. */
  requests: number;
};

const initialState: SyncStatus = {
  running: false,
  restore: null,
  problem: null,
  refused: [],
  waiting: 0,
  lastSyncAt: null,
  requests: 0,
};

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
    syncRequested(state) {
      state.requests += 1;
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
});

declare module '@/features/store/store' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface LateSlices extends WithSlice<typeof slice> {}
}

export const { syncChanged, syncRequested } = slice.actions;

export const selectSync: (state: AppState) => SyncStatus =
  slice.injectInto(rootReducer).selectSlice;
