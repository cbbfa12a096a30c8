import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { selectSessionSettings } from '@/src/store/sessions/sessionSettingsSlice';
import { startSession } from '@/src/store/sessions/sessionThunks';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, renderApp } from '@/testing/renderApp';

async function startTimer() {
  const app = await renderApp('/session');
  await pressControl('radio', '5 min');
  await pressControl('button', 'Start');
  return app;
}

async function jumpAhead(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(() => jest.runOnlyPendingTimersAsync());
}

it('counts down from the chosen length', async () => {
  await startTimer();

  await advanceTime(3000);

  expect(screen.getByText('04:57')).toBeOnTheScreen();
});

it('holds the time while paused', async () => {
  await startTimer();

  await pressControl('button', 'Pause');
  await advanceTime(3000);

  expect(screen.getByText('05:00')).toBeOnTheScreen();
});

it('keeps the screen awake only while running', async () => {
  const { services } = await startTimer();
  expect(services.screenWakeLock.lockCount).toBe(1);

  await pressControl('button', 'Pause');

  expect(services.screenWakeLock.lockCount).toBe(0);
});

it.each([
  [true, undefined],
  [false, 'running'],
])('after End with the confirmation %p the status is %p', async (isConfirmed, expectedStatus) => {
  const { store, services } = await startTimer();
  services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

  await pressControl('button', 'End');

  expect(selectCurrentSession(store.getState())?.status).toBe(expectedStatus);
});

it('stops the length at 180 minutes', async () => {
  const { store } = await renderApp('/session-length');
  await pressControl('radio', '180');

  fireEvent(screen.getByRole('button', { name: 'Increase Length' }), 'pressIn');
  await advanceTime(2000);

  expect(selectSessionSettings(store.getState()).timerLengthMin).toBe(180);
});

it('plays a sound that is chosen during the session', async () => {
  const { services } = await startTimer();

  await pressControl('button', 'Sound: Silence');
  await pressControl('radio', /528/);

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([528]);
});

it('schedules a bell that is chosen during the session', async () => {
  const { services } = await startTimer();

  await pressControl('button', 'Bell: Off');
  await pressControl('radio', 'Every 2 minutes');

  const oscillators = services.audioEngine.getConnectedOscillators();
  expect(oscillators.map(({ startTime }) => Math.round(startTime))).toContain(120);
});

it('shows the summary at the end, and the setup again after Done', async () => {
  await startTimer();

  await jumpAhead(300);
  expect(screen.getByText('Session complete')).toBeOnTheScreen();
  await pressControl('button', 'Done');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('offers a journal entry that is linked to the session and its tone', async () => {
  const { store } = await renderApp('/session');
  const sound = { kind: 'tone', toneId: 'mood-432' };
  act(() => store.dispatch(startSession({ kind: 'timer', durationSec: 60, sound })));
  const { id } = selectCurrentSession(store.getState());
  await jumpAhead(60);
  const navigate = jest.spyOn(router, 'navigate').mockImplementationOnce(() => {});

  await pressControl('button', 'Write in your journal');

  expect(navigate).toHaveBeenCalledWith({
    pathname: '/journal-entry',
    params: { sessionId: id, toneId: 'mood-432' },
  });
});
