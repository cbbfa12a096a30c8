import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { useIsScreenActive } from '../useIsScreenActive';
import { useServices } from '../useServices';

const POLL_INTERVAL_MS = 100;
const RELEASE_MS = 400;

/** Returns the peak amplitude measured at the output, from 0 to 1, and 0 unless `isPlaying`. */
export function useOutputLevel(isPlaying: boolean): SharedValue<number> {
  const { player } = useServices();
  const level = useSharedValue(0);
  const isMeasuring = useIsScreenActive() && isPlaying;

  useEffect(() => {
    if (!isMeasuring) return;
    const interval = setInterval(
      () => level.set(withTiming(player.measureTonePeak(), { duration: POLL_INTERVAL_MS })),
      POLL_INTERVAL_MS,
    );
    return () => {
      clearInterval(interval);
      level.set(withTiming(0, { duration: RELEASE_MS }));
    };
  }, [isMeasuring, level, player]);

  return level;
}
