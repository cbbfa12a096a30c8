import { createAction, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

/** Dispatched after storage has been emptied. The root reducer resets every slice. */
export const localDataDeleted = createAction('storageStatus/localDataDeleted');

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasUnsavedChanges: false },
  reducers: {
    writeFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasUnsavedChanges = action.payload.hasFailed;
    },
  },
  selectors: {
    selectHasUnsavedChanges: (state): boolean => state.hasUnsavedChanges,
  },
});

export const { writeFinished } = storageStatusSlice.actions;
export const { selectHasUnsavedChanges } = storageStatusSlice.selectors;
