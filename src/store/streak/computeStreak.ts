import type { Activity, DayRange } from './activity';
import { formatDayIndex } from './dayIndex';

const CALENDAR_DAY_COUNT = 30;
const WEEK_DAY_COUNT = 7;

export interface StreakDay {
  /** YYYY-MM-DD */
  date: string;
  /** Completed sessions that started on `date`. */
  count: number;
  isToday: boolean;
  isInCurrentStreak: boolean;
}

export interface Streak {
  currentStreak: number;
  bestStreak: number;
  isTodayActive: boolean;
  activeDayCount: number;
  totalElapsedSec: number;
  /** Oldest first, ending with today. */
  lastSevenDays: StreakDay[];
  /** Oldest first, ending with today. */
  lastThirtyDays: StreakDay[];
}

function countDays({ firstDayIndex, lastDayIndex }: DayRange): number {
  return lastDayIndex - firstDayIndex + 1;
}

/**
 * A range that ends yesterday is still current, because today is not over. So is one that starts
 * tomorrow: travelling west can set the date back after a session.
 */
function findCurrentRange(ranges: DayRange[], todayIndex: number): DayRange | undefined {
  return ranges
    .filter(
      (range) => range.lastDayIndex >= todayIndex - 1 && range.firstDayIndex <= todayIndex + 1,
    )
    .pop();
}

export function computeStreak(activity: Activity, todayIndex: number): Streak {
  const { sessionCounts, ranges, totalElapsedSec } = activity;
  const currentRange = findCurrentRange(ranges, todayIndex);

  const lastThirtyDays = Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => {
    const dayIndex = todayIndex - CALENDAR_DAY_COUNT + 1 + index;
    const count = sessionCounts.get(dayIndex) ?? 0;
    return {
      date: formatDayIndex(dayIndex),
      count,
      isToday: dayIndex === todayIndex,
      isInCurrentStreak: count > 0 && dayIndex >= (currentRange?.firstDayIndex ?? Infinity),
    };
  });

  return {
    currentStreak: currentRange ? countDays(currentRange) : 0,
    bestStreak: ranges.reduce((best, range) => Math.max(best, countDays(range)), 0),
    isTodayActive: sessionCounts.has(todayIndex),
    activeDayCount: sessionCounts.size,
    totalElapsedSec,
    lastSevenDays: lastThirtyDays.slice(-WEEK_DAY_COUNT),
    lastThirtyDays,
  };
}
