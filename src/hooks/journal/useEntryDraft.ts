import { useState } from 'react';

import { areFieldsEqual, createBlankFields } from '@/src/store/journal/entry';
import type { EntryFields, JournalEntry } from '@/src/store/journal/entry';
import { selectDraftById, selectEntryById } from '@/src/store/journal/journalSlices';
import { updateDraft } from '@/src/store/journal/journalThunks';

import { useAppDispatch, useAppSelector } from '../useStore';

import { useInitialLinks } from './useInitialLinks';

export interface EntryDraft {
  /** The entry as it was when the caller mounted. Undefined for a new one. */
  initialEntry: JournalEntry | undefined;
  fields: EntryFields;
  hasChanges: boolean;
  /** Every change is stored at once, so that it survives a kill. */
  updateFields: (changes: Partial<EntryFields>) => void;
}

/** Edits the entry `id`. The journal must have loaded. */
export function useEntryDraft(id: string): EntryDraft {
  const dispatch = useAppDispatch();
  const links = useInitialLinks();
  const entry = useAppSelector((state) => selectEntryById(state, id));
  const draft = useAppSelector((state) => selectDraftById(state, id));
  // Keeps a deleted entry's text on screen while the editor closes.
  const [initialEntry] = useState(entry);
  const savedFields = entry ?? initialEntry ?? createBlankFields(links);
  const fields = draft ?? savedFields;

  return {
    initialEntry,
    fields,
    hasChanges: !areFieldsEqual(fields, savedFields),
    updateFields: (changes) => dispatch(updateDraft(id, savedFields, changes)),
  };
}
