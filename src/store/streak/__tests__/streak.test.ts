import { runInThisContext } from 'node:vm';

import { cancelSession, startSession } from '@/src/store/sessions/sessionThunks';
import { createSession } from '@/testing/createPracticeRecords';
import { startTestStore } from '@/testing/startTestStore';

import { computeActivity, selectActivity } from '../activity';
import { computeStreak } from '../computeStreak';
import { getLocalDayIndex, parseDayIndex } from '../dayIndex';

// Jest gives tests a copy of process.env, and only the original sets the time zone.
const environment = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
let store;

beforeEach(async () => {
  environment.TZ = 'America/New_York';
  ({ store } = await startTestStore());
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  environment.TZ = originalTimeZone;
});

function completeSessionAt(localTime, { kind = 'timer', durationSec = 600 } = {}) {
  jest.setSystemTime(new Date(localTime));
  store.dispatch(startSession({ kind, durationSec }));
  jest.advanceTimersByTime(durationSec * 1000);
}

function getStreakAt(localTime) {
  return computeStreak(
    selectActivity(store.getState()),
    getLocalDayIndex(new Date(localTime).getTime()),
  );
}

function getActiveDates(streak) {
  return streak.lastThirtyDays.filter(({ count }) => count > 0).map(({ date }) => date);
}

describe('a session on Monday morning', () => {
  beforeEach(() => completeSessionAt('2027-01-11T07:00'));

  it('marks Monday as active', () => {
    expect(getStreakAt('2027-01-11T08:00')).toMatchObject({
      currentStreak: 1,
      isTodayActive: true,
    });
  });

  it('still shows 1 on Tuesday evening', () => {
    expect(getStreakAt('2027-01-12T23:59')).toMatchObject({
      currentStreak: 1,
      isTodayActive: false,
    });
  });

  it('shows 0 on Wednesday, and stays the best streak', () => {
    expect(getStreakAt('2027-01-13T00:00')).toMatchObject({ currentStreak: 0, bestStreak: 1 });
  });

  it('counts its day once after a second session', () => {
    completeSessionAt('2027-01-11T20:00');
    expect(getStreakAt('2027-01-11T21:00')).toMatchObject({
      currentStreak: 1,
      activeDayCount: 1,
      totalElapsedSec: 1200,
    });
  });
});

it('credits a session from 23:30 to 00:30 to the day it began', () => {
  completeSessionAt('2027-01-11T23:30', { durationSec: 3600 });
  expect(getActiveDates(getStreakAt('2027-01-12T00:31'))).toEqual(['2027-01-11']);
});

it('counts a finished breathing exercise', () => {
  completeSessionAt('2027-01-11T07:00', { kind: 'breathing', durationSec: 19 });
  expect(getStreakAt('2027-01-11T08:00').currentStreak).toBe(1);
});

it('does not count a cancelled session', () => {
  jest.setSystemTime(new Date('2027-01-11T07:00'));
  store.dispatch(startSession({ kind: 'timer', durationSec: 600 }));
  jest.advanceTimersByTime(599_000);
  store.dispatch(cancelSession());
  expect(getStreakAt('2027-01-11T08:00')).toMatchObject({ currentStreak: 0, totalElapsedSec: 0 });
});

it.each([
  [23, ['2027-03-13', '2027-03-14', '2027-03-15']],
  [25, ['2027-11-06', '2027-11-07', '2027-11-08']],
])('continues through a day of %i hours', (hourCount, [before, changeDate, after]) => {
  expect(new Date(`${after}T00:00`) - new Date(`${changeDate}T00:00`)).toBe(hourCount * 3_600_000);
  completeSessionAt(`${before}T00:05`);
  completeSessionAt(`${changeDate}T23:45`);
  completeSessionAt(`${after}T00:05`);
  expect(getStreakAt(`${after}T23:59`).currentStreak).toBe(3);
});

describe('a change of time zone', () => {
  it('keeps the dates of earlier sessions after travelling east', () => {
    completeSessionAt('2027-01-10T07:00');
    completeSessionAt('2027-01-11T22:00');
    environment.TZ = 'Asia/Tokyo';
    const streak = getStreakAt('2027-01-12T20:00');
    expect(streak.currentStreak).toBe(2);
    expect(getActiveDates(streak)).toEqual(['2027-01-10', '2027-01-11']);
  });

  it('keeps the streak when travelling west sets the date back', () => {
    environment.TZ = 'Asia/Tokyo';
    completeSessionAt('2027-01-12T06:00');
    environment.TZ = 'Pacific/Honolulu';
    expect(getStreakAt('2027-01-11T20:00').currentStreak).toBe(1);
  });
});

describe('with an earlier and a current streak', () => {
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-10', '2027-01-11'];
  const streak = computeStreak(
    computeActivity(dates.map((date) => createSession(date))),
    parseDayIndex('2027-01-11'),
  );

  it('reports the longer one as the best', () => {
    expect(streak).toMatchObject({ currentStreak: 2, bestStreak: 3 });
  });

  it('lists 30 days that end today', () => {
    expect(streak.lastThirtyDays[0].date).toBe('2026-12-13');
    expect(streak.lastThirtyDays[29]).toMatchObject({ date: '2027-01-11', isToday: true });
  });

  it('flags only the days of the current one', () => {
    const currentDays = streak.lastThirtyDays.filter((day) => day.isInCurrentStreak);
    expect(currentDays.map(({ date }) => date)).toEqual(['2027-01-10', '2027-01-11']);
  });
});

it('ignores a session that a wrong clock dated far ahead', () => {
  completeSessionAt('2030-01-01T07:00');
  expect(getStreakAt('2027-01-11T08:00').currentStreak).toBe(0);
});
