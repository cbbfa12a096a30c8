import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import { createCollectionSlice } from '../persistence/createCollectionSlice';

const favoriteSchema = z.object({
  id: z.string(),
  toneId: z.string(),
  toneKind: z.enum(['preset', 'custom']),
  createdAt: z.iso.datetime(),
});

export type Favorite = z.infer<typeof favoriteSchema>;

export const favoritesSlice = createCollectionSlice({
  name: 'favorites',
  schema: favoriteSchema,
  loadPhase: 'startup',
  getTimestamp: (favorite) => favorite.createdAt,
});

export const {
  saveRecord: saveFavorite,
  removeRecord: removeFavorite,
  selectAll: selectFavorites,
} = favoritesSlice;

const selectFavoritesByToneId = createSelector(
  [selectFavorites],
  (favorites) => new Map(favorites.map((favorite) => [favorite.toneId, favorite])),
);

export function selectFavoriteByToneId(
  state: Parameters<typeof selectFavorites>[0],
  toneId: string,
): Favorite | undefined {
  return selectFavoritesByToneId(state).get(toneId);
}
