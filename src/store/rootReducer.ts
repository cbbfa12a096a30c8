import { combineSlices } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';

import { breathingSetupSlice } from './breathing/breathingSetupSlice';
import { COMMUNITY_PERSISTED_SLICES, COMMUNITY_TRANSIENT_SLICES } from './community/slices';
import { JOURNAL_PERSISTED_SLICES } from './journal/slices';
import { lifecycleSlice } from './lifecycleSlice';
import { localDataDeleted, storageStatusSlice } from './persistence/storageStatusSlice';
import { PLAYBACK_PERSISTED_SLICES, PLAYBACK_TRANSIENT_SLICES } from './playback/slices';
import { SESSIONS_PERSISTED_SLICES, SESSIONS_TRANSIENT_SLICES } from './sessions/slices';
import { settingsSlice } from './settings/settingsSlice';
import { SNAPSHOTS_PERSISTED_SLICES } from './snapshots/slices';
import { toastSlice } from './toastSlice';
import { customTonesSlice } from './tones/customTonesSlice';
import { favoritesSlice } from './tones/favoritesSlice';

export const PERSISTED_SLICES = [
  settingsSlice,
  customTonesSlice,
  favoritesSlice,
  breathingSetupSlice,
  ...PLAYBACK_PERSISTED_SLICES,
  ...SESSIONS_PERSISTED_SLICES,
  ...SNAPSHOTS_PERSISTED_SLICES,
  ...JOURNAL_PERSISTED_SLICES,
  ...COMMUNITY_PERSISTED_SLICES,
] as const;

const combinedReducer = combineSlices(
  ...PERSISTED_SLICES,
  ...PLAYBACK_TRANSIENT_SLICES,
  ...SESSIONS_TRANSIENT_SLICES,
  ...COMMUNITY_TRANSIENT_SLICES,
  lifecycleSlice,
  storageStatusSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(localDataDeleted.match(action) ? undefined : state, action);
}
