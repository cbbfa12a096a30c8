import { useSyncExternalStore } from 'react';

import { selectIsForeground } from '@/src/store/lifecycleSlice';

import { useAppSelector } from '../useStore';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function subscribeToNothing(): () => void {
  return () => {};
}

/** Derives a value from the wall clock. The caller renders when it changes in the foreground. */
export function useClockValue(computeValue: (nowMs: number) => number): number {
  const subscribe = useAppSelector(selectIsForeground) ? subscribeToClock : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => computeValue(Date.now()));
}
