import { selectAreSessionsLoaded } from '@/src/store/sessions/sessionHistorySlice';
import { selectActivity } from '@/src/store/streak/activity';
import { computeStreak } from '@/src/store/streak/computeStreak';
import type { Streak } from '@/src/store/streak/computeStreak';
import { getLocalDayIndex } from '@/src/store/streak/dayIndex';

import { useClockValue } from '../playback/useClockValue';
import { useAppSelector } from '../useStore';

/**
 * Follows the date while the calling screen is visible, and when it becomes visible again.
 * Every count is 0 until `isLoaded`.
 */
export function useStreak(): Streak & { isLoaded: boolean } {
  const isLoaded = useAppSelector(selectAreSessionsLoaded);
  const activity = useAppSelector(selectActivity);
  const todayIndex = useClockValue(getLocalDayIndex);
  return { ...computeStreak(activity, todayIndex), isLoaded };
}
