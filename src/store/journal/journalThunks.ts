import { saveChangedRecords } from '../persistence/storageThunks';
import type { AppThunk, RootState } from '../types';

import { areFieldsEqual } from './entry';
import type { EntryFields, JournalEntry } from './entry';
import {
  journalDraftsSlice,
  journalEntriesSlice,
  selectDraftById,
  selectEntryById,
} from './journalSlices';

export const discardDraft = journalDraftsSlice.removeRecord;

/** An entry keeps its creation time, and so its position in the list, when it is edited. */
function createRecord(state: RootState, id: string, fields: EntryFields): JournalEntry {
  const now = new Date().toISOString();
  const createdAt = (selectEntryById(state, id) ?? selectDraftById(state, id))?.createdAt ?? now;
  return { ...fields, id, createdAt, updatedAt: now };
}

/** Applies `changes` to the draft `id`. The draft exists only while it differs from `savedFields`. */
export function updateDraft(
  id: string,
  savedFields: EntryFields,
  changes: Partial<EntryFields>,
): AppThunk {
  return (dispatch, getState) => {
    const fields = { ...(selectDraftById(getState(), id) ?? savedFields), ...changes };
    if (areFieldsEqual(fields, savedFields)) dispatch(discardDraft(id));
    else dispatch(journalDraftsSlice.saveRecord(createRecord(getState(), id, fields)));
  };
}

/** Resolves whether the entry is in storage. Its draft is removed only then. */
export function saveEntry(id: string, fields: EntryFields): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    dispatch(journalEntriesSlice.saveRecord(createRecord(getState(), id, fields)));
    const isWritten = await dispatch(saveChangedRecords());
    // Text that was typed during the write stays in the draft.
    const draft = selectDraftById(getState(), id);
    if (isWritten && draft && areFieldsEqual(draft, fields)) dispatch(discardDraft(id));
    return isWritten;
  };
}

/** Resolves whether the entry and its draft are gone from storage. */
export function deleteEntry(id: string): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(discardDraft(id));
    dispatch(journalEntriesSlice.removeRecord(id));
    return dispatch(saveChangedRecords());
  };
}
