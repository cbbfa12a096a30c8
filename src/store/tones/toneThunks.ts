import { findPresetTone } from '@/src/data/tones';

import { createRecordId } from '../createRecordId';
import type { AppThunk } from '../types';

import { removeCustomTone, saveCustomTone } from './customTonesSlice';
import type { CustomTone } from './customTonesSlice';
import { removeFavorite, saveFavorite, selectFavoriteByToneId } from './favoritesSlice';

export function toggleFavorite(toneId: string): AppThunk {
  return (dispatch, getState) => {
    const favorite = selectFavoriteByToneId(getState(), toneId);
    if (favorite) {
      dispatch(removeFavorite(favorite.id));
      return;
    }
    dispatch(
      saveFavorite({
        id: createRecordId(),
        toneId,
        toneKind: findPresetTone(toneId) ? 'preset' : 'custom',
        createdAt: new Date().toISOString(),
      }),
    );
  };
}

/** Adds a custom tone and marks it as a favorite. */
export function createFavoriteTone(fields: Pick<CustomTone, 'name' | 'hz' | 'waveform'>): AppThunk {
  return (dispatch) => {
    const id = createRecordId();
    dispatch(saveCustomTone({ ...fields, id, createdAt: new Date().toISOString() }));
    dispatch(toggleFavorite(id));
  };
}

/** Removes a custom tone together with its favorite record. */
export function deleteCustomTone(toneId: string): AppThunk {
  return (dispatch, getState) => {
    const favorite = selectFavoriteByToneId(getState(), toneId);
    if (favorite) dispatch(removeFavorite(favorite.id));
    dispatch(removeCustomTone(toneId));
  };
}
