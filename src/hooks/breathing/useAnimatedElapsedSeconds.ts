import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { getElapsedMs, getRemainingMs } from '@/src/store/sessions/sessionClock';

/** Returns the session's elapsed time, which advances on the UI thread while it runs. */
export function useAnimatedElapsedSeconds(session: CurrentSession): SharedValue<number> {
  const [initialElapsedSec] = useState(() => getElapsedMs(session, Date.now()) / 1000);
  const elapsedSec = useSharedValue(initialElapsedSec);

  useEffect(() => {
    const nowMs = Date.now();
    elapsedSec.set(getElapsedMs(session, nowMs) / 1000);
    if (session.status !== 'running') return;
    // This value is a clock. Its consumers decide what moves under Reduce Motion.
    elapsedSec.set(
      withTiming(session.durationSec, {
        duration: getRemainingMs(session, nowMs),
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(elapsedSec);
  }, [session, elapsedSec]);

  return elapsedSec;
}
