import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { ParseKeys } from 'i18next';

export interface Toast {
  kind: 'success' | 'error';
  messageKey: ParseKeys;
  /** Interpolation values of the message, already formatted. */
  values?: Record<string, string | number>;
}

interface ToastState {
  current: Toast | null;
}

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
    },
    dismissToast(state) {
      state.current = null;
    },
  },
  selectors: {
    selectToast: (state): Toast | null => state.current,
  },
});

export const { showToast, dismissToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
