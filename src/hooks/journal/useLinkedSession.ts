import { selectSessionById } from '@/src/store/sessions/sessionHistorySlice';
import type { Session } from '@/src/store/sessions/sessionHistorySlice';

import { useAppSelector } from '../useStore';

export function useLinkedSession(sessionId: string | undefined): Session | undefined {
  return useAppSelector((state) =>
    sessionId === undefined ? undefined : selectSessionById(state, sessionId),
  );
}
