import { useSyncExternalStore } from 'react';

import { useIsScreenActive } from '../useIsScreenActive';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function subscribeToNothing(): () => void {
  return () => {};
}

/** Derives a value from the wall clock. The caller renders when it changes on a visible screen. */
export function useClockValue(computeValue: (nowMs: number) => number): number {
  const subscribe = useIsScreenActive() ? subscribeToClock : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => computeValue(Date.now()));
}
