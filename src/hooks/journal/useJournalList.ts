import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

import { groupByMonth } from '@/src/store/journal/groupByMonth';
import type { JournalListItem } from '@/src/store/journal/groupByMonth';
import { selectEntries, selectUnsavedDrafts } from '@/src/store/journal/journalSlices';
import { parseSearchTerms, searchEntries } from '@/src/store/journal/search';

import { useAppSelector } from '../useStore';

export interface JournalList {
  /** Unsaved drafts, and then the entries under their months. */
  items: JournalListItem[];
  searchTerms: string[];
  isJournalEmpty: boolean;
}

export function useJournalList(query: string): JournalList {
  const isFocused = useIsFocused();
  const entries = useAppSelector(selectEntries);
  // Each keystroke in the editor changes its draft, which must not render the list under it.
  const drafts = useAppSelector(
    selectUnsavedDrafts,
    (previous, next) => !isFocused || previous === next,
  );
  const searchTerms = parseSearchTerms(useDeferredValue(query));

  const draftItems = searchEntries(drafts, searchTerms).map((draft): JournalListItem => ({
    key: `draft/${draft.id}`,
    type: 'draft',
    entry: draft,
  }));
  return {
    items: draftItems.concat(groupByMonth(searchEntries(entries, searchTerms))),
    searchTerms,
    isJournalEmpty: entries.length === 0 && drafts.length === 0,
  };
}
