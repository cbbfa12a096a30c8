import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

/** The needle and the history pin at this deviation. */
export const GAUGE_RANGE_CENTS = 50;

/** About four seconds. */
const HISTORY_FRAME_COUNT = 86;

/** About two frames, so the needle moves continuously between readings. */
const NEEDLE_TRAVEL = { duration: 110, easing: Easing.linear };

export interface CentsPlotValues {
  needleCents: SharedValue<number>;
  /** One value per frame, oldest first. NaN marks a frame without a reading. */
  centsHistory: SharedValue<number[]>;
  appendCents: (cents: number | null) => void;
}

/** Carries each frame's deviation to the UI thread without a React render. */
export function useCentsPlotValues(): CentsPlotValues {
  const needleCents = useSharedValue(0);
  const centsHistory = useSharedValue(new Array<number>(HISTORY_FRAME_COUNT).fill(NaN));

  function appendCents(cents: number | null): void {
    const pinnedCents = Math.max(-GAUGE_RANGE_CENTS, Math.min(GAUGE_RANGE_CENTS, cents ?? NaN));
    needleCents.set(withTiming(cents === null ? 0 : pinnedCents, NEEDLE_TRAVEL));
    centsHistory.modify((history) => {
      'worklet';
      history.shift();
      history.push(pinnedCents);
      return history;
    });
  }

  return { needleCents, centsHistory, appendCents };
}
