import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/src/services/subscription';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { getElapsedMs } from '@/src/store/sessions/sessionClock';

/** Aims each timeout at the session's next whole second, since polling would make the count uneven. */
function subscribeToSeconds(session: CurrentSession, listener: () => void): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    timeout = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      1000 - (getElapsedMs(session, Date.now()) % 1000),
    );
  }

  if (session.status === 'running') scheduleTick();
  return () => clearTimeout(timeout);
}

/** Returns whole seconds. It stops one short of the duration, where a new cycle would begin. */
export function useElapsedSeconds(session: CurrentSession): number {
  return useSyncExternalStore(
    (listener) => subscribeToSeconds(session, listener),
    () => Math.min(session.durationSec - 1, Math.floor(getElapsedMs(session, Date.now()) / 1000)),
  );
}
