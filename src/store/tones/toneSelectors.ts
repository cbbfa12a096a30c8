import { createSelector } from '@reduxjs/toolkit';

import { isHighPitched, PRESET_TONES } from '@/src/data/tones';
import type { PresetTone, ToneGroup } from '@/src/data/tones';
import type { Waveform } from '@/src/data/waveforms';

import { selectCustomTones } from './customTonesSlice';
import { selectFavorites } from './favoritesSlice';

export type LibraryGroup = ToneGroup | 'custom';

/** What presets and custom tones have in common in a list. */
export interface LibraryTone {
  id: string;
  group: LibraryGroup;
  noteKey: PresetTone['noteKey'] | `tones.waveformNotes.${Waveform}`;
  isHighPitched: boolean;
}

const PRESET_LIBRARY_TONES = PRESET_TONES.map(({ id, group, noteKey, layers }): LibraryTone => ({
  id,
  group,
  noteKey,
  isHighPitched: layers.some(({ hz }) => isHighPitched(hz)),
}));

/** Custom tones, newest first, and then the presets. The tones of a group are consecutive. */
export const selectLibraryTones = createSelector([selectCustomTones], (customTones) => [
  ...customTones.map(({ id, hz, waveform }): LibraryTone => ({
    id,
    group: 'custom',
    noteKey: `tones.waveformNotes.${waveform}`,
    isHighPitched: isHighPitched(hz),
  })),
  ...PRESET_LIBRARY_TONES,
]);

/** In the order of the library. A favorite whose tone no longer exists is omitted. */
export const selectFavoriteTones = createSelector(
  [selectLibraryTones, selectFavorites],
  (tones, favorites) => {
    const favoriteToneIds = new Set(favorites.map(({ toneId }) => toneId));
    return tones.filter(({ id }) => favoriteToneIds.has(id));
  },
);
