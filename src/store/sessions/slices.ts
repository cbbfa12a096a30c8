import { currentSessionSlice } from './currentSessionSlice';
import { sessionHistorySlice } from './sessionHistorySlice';
import { sessionSettingsSlice } from './sessionSettingsSlice';

/** The history is written first, so a kill between the two writes repeats a completion and loses none. */
export const SESSIONS_PERSISTED_SLICES = [
  sessionHistorySlice,
  currentSessionSlice,
  sessionSettingsSlice,
] as const;
export const SESSIONS_TRANSIENT_SLICES = [] as const;
