import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { getRemainingMs } from '@/src/store/sessions/sessionClock';

import { useClockValue } from '../playback/useClockValue';

/** Rounds up, so that 0 appears only at the deadline. */
export function useRemainingSeconds(session: CurrentSession): number {
  return useClockValue((nowMs) => Math.ceil(getRemainingMs(session, nowMs) / 1000));
}
