import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { playSound } from '@/src/store/playback/playbackThunks';
import { startSession } from '@/src/store/sessions/sessionThunks';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, renderApp } from '@/testing/renderApp';

import { formatClock } from '../formatClock';

const SHARED_TONE = { kind: 'frequency', hz: 136.1, waveform: 'sine' };

async function renderWithAction(action) {
  const app = await renderApp('/resequencer');
  act(() => app.store.dispatch(action));
  await advanceTime();
  return app;
}

it('is absent in silence', async () => {
  await renderApp('/resequencer');

  expect(screen.queryByTestId('now-playing')).toBeNull();
});

it('names the sound and counts its time', async () => {
  await renderWithAction(playSound(SHARED_TONE));

  await advanceTime(2000);

  expect(screen.getByTestId('now-playing')).toHaveTextContent(/Shared tone136\.1\sHz · 00:02/);
});

it('stops the sound', async () => {
  const { services } = await renderWithAction(playSound(SHARED_TONE));

  await pressControl('button', 'Stop');

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([]);
});

it('resumes a sound that a call has paused', async () => {
  const { services } = await renderWithAction(playSound(SHARED_TONE));
  act(() => services.audioOutput.emitInterruption());

  await pressControl('button', 'Resume');

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([136.1]);
});

it('returns to the tabs for a tone without pushing a second copy of them', async () => {
  const { store } = await renderApp('/');
  act(() => router.push('/resequencer'));
  act(() => store.dispatch(playSound({ kind: 'tone', toneId: 'mood-432' })));

  await pressControl('link', /432/);

  expect(router.canDismiss()).toBe(false);
});

it('leads back to a silent timer', async () => {
  await renderWithAction(startSession({ kind: 'timer', durationSec: 600 }));

  await pressControl('link', /10:00 left/);

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

it.each([
  [0, '00:00'],
  [3599, '59:59'],
  [10_800, '3:00:00'],
])('formats %d seconds as %s', (totalSec, expected) => {
  expect(formatClock(totalSec)).toBe(expected);
});
