import type { LocalHour } from '@morning/core/journal/schedule';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { localTime } from '@/device/clock';

export function currentHour(): LocalHour {
  const { date, hour, dayStartedAt } = localTime();
  return { date, hour, dayStartedAt };
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: currentHour,
  reducers: {
    ticked(state, { payload }: PayloadAction<LocalHour>) {
      Object.assign(state, payload);
    },
  },
});
