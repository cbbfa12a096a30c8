import { useEffect } from 'react';
import { useFrameCallback, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { useIsScreenActive } from '../useIsScreenActive';

/** Returns a phase from 0 to 1 that advances on the UI thread, and holds still under Reduce Motion. */
export function useAnimationPhase(isPlaying: boolean, periodMs: number): SharedValue<number> {
  const phase = useSharedValue(0);
  const isScreenActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const isAdvancing = isPlaying && isScreenActive && !isMotionReduced;

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    phase.set((phase.get() + (timeSincePreviousFrame ?? 0) / periodMs) % 1);
  }, false);
  useEffect(() => frameCallback.setActive(isAdvancing), [frameCallback, isAdvancing]);

  return phase;
}
