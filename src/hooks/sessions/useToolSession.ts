import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';

import { useAppSelector } from '../useStore';

export type SoundToolKind = 'binaural' | 'resequencer';

/** Returns the current session if its sound is that of the tool `kind`, whatever started it. */
export function useToolSession(kind: SoundToolKind): CurrentSession | null {
  const session = useAppSelector(selectCurrentSession);
  return session?.sound?.kind === kind ? session : null;
}
