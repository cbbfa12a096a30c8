import type { EntryLinks } from '@/src/store/journal/entry';

import { useToneLookup } from '../tones/useToneLookup';

import { useEntryParams } from './useEntryParams';
import { useLinkedSession } from './useLinkedSession';

/** Returns the links of a new entry: the `toneId` and `sessionId` parameters whose records exist. */
export function useInitialLinks(): EntryLinks {
  const { toneId, sessionId } = useEntryParams();
  const tone = useToneLookup()(toneId);
  const session = useLinkedSession(sessionId);
  return { toneId: tone && toneId, sessionId: session?.id };
}
