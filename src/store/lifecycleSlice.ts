import { createAction, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { isForeground: true },
  reducers: {
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsForeground: (state): boolean => state.isForeground,
  },
});

export const { foregroundChanged } = lifecycleSlice.actions;
export const { selectIsForeground } = lifecycleSlice.selectors;

/** Dispatched once, after the startup collections have loaded and before the first screen. */
export const appStarted = createAction('lifecycle/appStarted');
