import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export type ThemeChoice = 'system' | 'light' | 'dark';

/** Small facts about this device. Never journal text, and never the token. */
type Flags = {
  onboarded: boolean;
  theme: ThemeChoice;
  /** For each deck of examples, the positions dealt in this round, the latest last. */
  dealt: Record<string, number[]>;
};

const initialState: Flags = { onboarded: false, theme: 'system', dealt: {} };

export const flagsSlice = createSlice({
  name: 'flags',
  initialState,
  reducers: {
    onboarded(state) {
      state.onboarded = true;
    },
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
    exampleDealt(state, { payload }: PayloadAction<{ deck: string; dealt: number[] }>) {
      state.dealt[payload.deck] = payload.dealt;
    },
    cleared: () => initialState,
  },
});
