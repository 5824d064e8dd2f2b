import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { clockSlice } from '@/features/clock/clockSlice';
import { flagsSlice } from '@/features/flags/flagsSlice';
import { journalApi } from '@/features/journal/journalApi';

/** A feature that loads late adds its slice here by augmentation, and calls `injectInto`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface LateSlices {}

export const rootReducer = combineSlices(clockSlice, journalApi, {
  // No timeout: giving up on a slow read would save the defaults over the stored flags.
  flags: persistReducer({ key: 'flags', storage: AsyncStorage, timeout: 0 }, flagsSlice.reducer),
}).withLazyLoadedSlices<LateSlices>();

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- AppStore is inferred from it
export function createStore() {
  return configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(journalApi.middleware),
    // The store holds journal text, which a browser extension has no business reading.
    devTools: __DEV__,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, AppState, unknown, UnknownAction>;
