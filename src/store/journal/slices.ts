import { journalDraftsSlice, journalEntriesSlice } from './journalSlices';

export const JOURNAL_PERSISTED_SLICES = [journalEntriesSlice, journalDraftsSlice] as const;
