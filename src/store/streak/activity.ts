import { createSelector } from '@reduxjs/toolkit';

import type { Session } from '../sessions/sessionHistorySlice';
import type { RootState } from '../types';

import { parseDayIndex } from './dayIndex';

/** Consecutive active days. Both ends are inclusive day indexes. */
export interface DayRange {
  firstDayIndex: number;
  lastDayIndex: number;
}

export interface Activity {
  /** The number of completed sessions, by day index. */
  sessionCounts: Map<number, number>;
  /** Oldest first. */
  ranges: DayRange[];
  totalElapsedSec: number;
}

function findRanges(dayIndexes: number[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const dayIndex of dayIndexes.sort((first, second) => first - second)) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.lastDayIndex === dayIndex - 1) lastRange.lastDayIndex = dayIndex;
    else ranges.push({ firstDayIndex: dayIndex, lastDayIndex: dayIndex });
  }
  return ranges;
}

/** Credits each completed session to the local date that was stored at its start. */
export function computeActivity(sessions: Session[]): Activity {
  const sessionCounts = new Map<number, number>();
  let totalElapsedSec = 0;
  for (const { status, localDate, elapsedSec } of sessions) {
    if (status !== 'completed') continue;
    const dayIndex = parseDayIndex(localDate);
    sessionCounts.set(dayIndex, (sessionCounts.get(dayIndex) ?? 0) + 1);
    totalElapsedSec += elapsedSec;
  }
  return { sessionCounts, ranges: findRanges(Array.from(sessionCounts.keys())), totalElapsedSec };
}

export const selectActivity = createSelector(
  (state: Pick<RootState, 'sessions'>) => state.sessions.records,
  (records) => computeActivity(Object.values(records)),
);
