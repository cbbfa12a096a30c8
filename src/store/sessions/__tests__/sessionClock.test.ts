import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { deleteLocalData } from '@/src/store/persistence/storageThunks';
import { startAudioTest } from '@/testing/audio/startAudioTest';

import { selectCurrentSession } from '../currentSessionSlice';
import { getRemainingMs } from '../sessionClock';
import { selectSessions } from '../sessionHistorySlice';
import {
  cancelSession,
  dismissSessionSummary,
  pauseSession,
  resumeSession,
  startSession,
} from '../sessionThunks';

const TONE = { kind: 'tone', toneId: 'solfeggio-528' };
const CHIME_HZ = 392;
const startHour = startSession({ kind: 'timer', durationSec: 3600, sound: TONE });
const startBreathing = startSession({ kind: 'breathing', durationSec: 380 });

const getStatus = (state) => selectCurrentSession(state)?.status;
const getRemainingSec = (state) => getRemainingMs(selectCurrentSession(state), Date.now()) / 1000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 30) }));
afterEach(() => jest.clearAllTimers());

it('completes from the audio clock while JavaScript timers are stopped', async () => {
  const { getState, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startHour, foregroundChanged(false));

  await advanceSeconds(3599);
  expect(getStatus(getState())).toBe('running');
  await advanceSeconds(1.1);

  expect(getStatus(getState())).toBe('completed');
});

it('records a completed session under the date on which it began', async () => {
  const { getState, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startHour);

  await advanceSeconds(3601);

  expect(selectSessions(getState())).toEqual([
    {
      id: expect.any(String),
      kind: 'timer',
      status: 'completed',
      startedAt: new Date(2027, 0, 11, 23, 30).toISOString(),
      localDate: '2027-01-11',
      plannedMin: 60,
      elapsedSec: 3600,
      toneId: 'solfeggio-528',
    },
  ]);
});

it('completes once when the audio clock, the timer and the return to the app all report it', async () => {
  const { getState, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startHour);
  await advanceSeconds(3601);
  const [record] = selectSessions(getState());
  await dispatch(dismissSessionSummary());

  jest.runOnlyPendingTimers();
  await dispatch(foregroundChanged(true));

  expect(selectSessions(getState())[0]).toBe(record);
  expect(selectCurrentSession(getState())).toBeNull();
});

it('chimes at the wall-clock deadline if the audio clock has stalled', async () => {
  const { engine, dispatch } = await startAudioTest();
  await dispatch(startHour);

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(engine.getSoundingFrequencies()[0]).toBe(CHIME_HZ);
});

it('completes without a chime on returning long after the deadline', async () => {
  const { engine, getState, dispatch } = await startAudioTest();
  await dispatch(startHour, foregroundChanged(false));
  jest.setSystemTime(Date.now() + 7_200_000);

  await dispatch(foregroundChanged(true));

  expect(getStatus(getState())).toBe('completed');
  expect(engine.getSoundingFrequencies()).toEqual([]);
});

it('holds the remaining time while paused', async () => {
  const { getState, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startHour);
  await advanceSeconds(600);

  await dispatch(pauseSession());
  await advanceSeconds(9000);
  await dispatch(resumeSession());
  await advanceSeconds(100);

  expect(getRemainingSec(getState())).toBe(2900);
});

it.each([
  ['forward', 86_400_000, 0],
  ['back', -86_400_000, 3600],
])(
  'keeps the remaining time in range if the clock is set %s',
  async (_name, shiftMs, expectedSec) => {
    const { getState, dispatch } = await startAudioTest();
    await dispatch(startHour);

    jest.setSystemTime(Date.now() + shiftMs);

    expect(getRemainingSec(getState())).toBe(expectedSec);
  },
);

it('never completes a cancelled session', async () => {
  const { getState, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startHour);
  await advanceSeconds(90);

  await dispatch(cancelSession());
  await advanceSeconds(7200);
  jest.runOnlyPendingTimers();

  expect(selectSessions(getState())).toMatchObject([{ status: 'cancelled', elapsedSec: 90 }]);
});

it('completes a session that is cancelled after its deadline', async () => {
  const { getState, dispatch } = await startAudioTest();
  await dispatch(startHour);
  jest.setSystemTime(Date.now() + 3_600_000);

  await dispatch(cancelSession());

  expect(selectSessions(getState())).toMatchObject([{ status: 'completed' }]);
});

it('cancels the active session when another starts', async () => {
  const { engine, getState, dispatch } = await startAudioTest();
  await dispatch(startHour);

  await dispatch(startBreathing);

  expect(selectSessions(getState())).toMatchObject([{ kind: 'timer', status: 'cancelled' }]);
  expect(engine.getSoundingFrequencies()).toEqual([]);
});

it('stops the session and stores nothing once local data is deleted', async () => {
  const { services, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startHour);

  await dispatch(deleteLocalData());
  await advanceSeconds(7200);
  await jest.runOnlyPendingTimersAsync();

  expect(services.storage.entries.size).toBe(0);
  expect(services.lockScreen.info).toBeNull();
  expect(services.audioOutput.isOpen).toBe(false);
});

describe('after the app was killed', () => {
  async function relaunchAfter(seconds, ...actions) {
    const { services, dispatch } = await startAudioTest({ hasHeadphones: true });
    await dispatch(...actions);
    jest.clearAllTimers();
    jest.setSystemTime(Date.now() + seconds * 1000);
    return startAudioTest({ storage: services.storage });
  }

  it('runs on with its true remaining time, its sound and the lock-screen controls', async () => {
    const { engine, services, getState } = await relaunchAfter(1000, startHour);

    expect(getRemainingSec(getState())).toBe(2600);
    expect(engine.getSoundingFrequencies()).toEqual([528]);
    expect(services.lockScreen.info).toMatchObject({ isPlaying: true, elapsedSec: 1000 });
  });

  it('is completed in silence if its deadline has passed', async () => {
    const { services, getState } = await relaunchAfter(4000, startHour);

    expect(selectSessions(getState())).toMatchObject([{ status: 'completed', elapsedSec: 3600 }]);
    expect(services.audioOutput.open).not.toHaveBeenCalled();
  });

  it('stays paused', async () => {
    const { getState } = await relaunchAfter(4000, startHour, pauseSession());

    expect([getStatus(getState()), getRemainingSec(getState())]).toEqual(['paused', 3600]);
  });

  it('pauses a binaural session whose headphones are gone', async () => {
    const sound = { kind: 'binaural', band: 'theta' };
    const startBinaural = startSession({ kind: 'binaural', durationSec: 600, sound });
    const { engine, getState } = await relaunchAfter(60, startBinaural);

    expect(getStatus(getState())).toBe('paused');
    expect(engine.getSoundingFrequencies()).toEqual([]);
  });
});

describe('breathing', () => {
  it('completes at its deadline without sound or lock-screen controls', async () => {
    const { services, getState, dispatch } = await startAudioTest();
    await dispatch(startBreathing);
    expect(services.lockScreen.info).toBeNull();

    await jest.advanceTimersByTimeAsync(380_000);

    expect(selectSessions(getState())).toMatchObject([{ status: 'completed', elapsedSec: 380 }]);
    expect(services.audioOutput.open).not.toHaveBeenCalled();
  });

  it('pauses when the app goes to the background', async () => {
    const { getState, dispatch } = await startAudioTest();

    await dispatch(startBreathing, foregroundChanged(false));

    expect(getStatus(getState())).toBe('paused');
  });
});
