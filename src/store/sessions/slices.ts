import { currentSessionSlice } from './currentSessionSlice';
import { sessionHistorySlice } from './sessionHistorySlice';
import { sessionSettingsSlice } from './sessionSettingsSlice';

export const SESSIONS_PERSISTED_SLICES = [
  currentSessionSlice,
  sessionHistorySlice,
  sessionSettingsSlice,
] as const;
export const SESSIONS_TRANSIENT_SLICES = [] as const;
