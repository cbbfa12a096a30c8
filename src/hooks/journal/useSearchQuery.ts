import { useState } from 'react';

import { selectEntries } from '@/src/store/journal/journalSlices';

import { useAppSelector } from '../useStore';

/** Returns the search text and its setter. A new entry clears the text, which could hide it. */
export function useSearchQuery(): [string, (query: string) => void] {
  const entryCount = useAppSelector((state) => selectEntries(state).length);
  const [query, setQuery] = useState('');
  const [previousEntryCount, setPreviousEntryCount] = useState(entryCount);

  if (entryCount !== previousEntryCount) {
    setPreviousEntryCount(entryCount);
    if (entryCount > previousEntryCount) setQuery('');
  }
  return [query, setQuery];
}
