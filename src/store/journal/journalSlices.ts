import { createSelector } from '@reduxjs/toolkit';

import { createCollectionSlice } from '../persistence/createCollectionSlice';

import { areFieldsEqual, journalEntrySchema } from './entry';

export const journalEntriesSlice = createCollectionSlice({
  name: 'journalEntries',
  schema: journalEntrySchema,
  loadPhase: 'deferred',
  getTimestamp: (entry) => entry.createdAt,
});

/** Unsaved edits, each under the id of the entry that it changes or will become. */
export const journalDraftsSlice = createCollectionSlice({
  name: 'journalDrafts',
  schema: journalEntrySchema,
  loadPhase: 'deferred',
  getTimestamp: (draft) => draft.updatedAt,
});

export const { selectAll: selectEntries, selectById: selectEntryById } = journalEntriesSlice;
export const { selectById: selectDraftById } = journalDraftsSlice;

export const selectIsJournalLoaded = createSelector(
  [journalEntriesSlice.selectIsLoaded, journalDraftsSlice.selectIsLoaded],
  (areEntriesLoaded, areDraftsLoaded) => areEntriesLoaded && areDraftsLoaded,
);

/** Omits a draft that equals its entry, as remains after a failed write that was later retried. */
export const selectUnsavedDrafts = createSelector(
  [
    journalDraftsSlice.selectAll,
    (state: Parameters<typeof selectEntries>[0]) => state.journalEntries,
  ],
  (drafts, journalEntries) =>
    drafts.filter((draft) => {
      const entry = selectEntryById({ journalEntries }, draft.id);
      return entry === undefined || !areFieldsEqual(draft, entry);
    }),
);
