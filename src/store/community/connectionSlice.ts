import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

/** Follows the latest evidence: a change of network, a response, or a request without one. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    connectionChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
  },
  selectors: {
    selectIsOffline: (state): boolean => state.isOffline,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
