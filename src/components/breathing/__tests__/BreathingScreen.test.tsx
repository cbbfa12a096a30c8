import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as Reanimated from 'react-native-reanimated';

import { selectBreathingSetup } from '@/src/store/breathing/breathingSetupSlice';
import { updateBreathingSetup } from '@/src/store/breathing/breathingThunks';
import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { startSession } from '@/src/store/sessions/sessionThunks';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, dispatchAction, renderApp } from '@/testing/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => Reanimated.useReducedMotion.mockReturnValue(false));

async function startExercise(setup = {}) {
  const app = await renderApp('/breathing');
  await dispatchAction(app.store, updateBreathingSetup(setup));
  await pressControl('button', 'Start');
  return app;
}

/** Renders after every second, as a phone does. */
async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) await advanceTime(1000);
}

function getFigureStyle() {
  return Reanimated.getAnimatedStyle(
    screen.getByTestId('breathing-figure', { includeHiddenElements: true }),
  );
}

async function goBack() {
  act(() => router.back());
  await advanceTime();
}

it('starts with the pattern and cycle count chosen in the sheets', async () => {
  await renderApp('/breathing');
  await pressControl('button', 'Pattern: 4-7-8');
  await pressControl('radio', /^Box/);
  await pressControl('button', 'Cycles: 4');
  await pressControl('button', 'Increase Cycles');
  await pressControl('button', 'Close');

  await pressControl('button', 'Start');

  expect(screen.getByText('Box · cycle 1 of 5')).toBeOnTheScreen();
});

it('names the phase and counts down its seconds', async () => {
  await startExercise();

  await advanceSeconds(6);

  expect(screen.getByRole('heading', { name: 'Hold' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('5');
});

it('plays a different haptic for each phase and for completion', async () => {
  const { services } = await startExercise({ patternId: 'box', cycleCount: 1 });
  const pulsesByPhase = [];

  for (let phaseIndex = 0; phaseIndex < 4; phaseIndex++) {
    await advanceSeconds(3);
    pulsesByPhase.push(services.haptics.playPattern.mock.calls.join(' '));
    services.haptics.playPattern.mockClear();
    await advanceSeconds(1);
  }
  await advanceSeconds(1);

  expect(pulsesByPhase).toEqual(['heavy', 'medium medium', 'heavy medium light', 'light light']);
  expect(services.haptics.playPattern.mock.calls).toEqual([['success']]);
});

it('is in its last second 379 s into 20 cycles of 4-7-8, even after missed timers', async () => {
  await startExercise({ cycleCount: 20 });

  jest.setSystemTime(Date.now() + 378_000);
  await advanceTime(1000);

  expect(screen.getByText('4-7-8 · cycle 20 of 20')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Breathe out' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('1');
});

it('completes at the end of its last cycle', async () => {
  await startExercise({ cycleCount: 1 });

  await advanceTime(18_999);
  expect(screen.queryByText('Session complete')).toBeNull();

  await advanceTime(1);
  expect(screen.getByText('Session complete')).toBeOnTheScreen();
});

it('grows the figure with the breath', async () => {
  await startExercise();

  await advanceTime(2000);

  expect(getFigureStyle().transform[0].scale).toBeCloseTo(0.8, 1);
});

it('brightens a still figure under Reduce Motion', async () => {
  Reanimated.useReducedMotion.mockReturnValue(true);
  await startExercise();

  await advanceTime(2000);

  expect(getFigureStyle().transform).toBeUndefined();
  expect(getFigureStyle().opacity).toBeCloseTo(0.65, 1);
});

it('keeps the screen awake only while it runs', async () => {
  const { services } = await startExercise();
  expect(services.screenWakeLock.lockCount).toBe(1);

  await pressControl('button', 'Pause');

  expect(services.screenWakeLock.lockCount).toBe(0);
});

it('resumes where it was when the app was left', async () => {
  const { store } = await startExercise();
  await advanceSeconds(12);
  await dispatchAction(store, foregroundChanged(false));
  jest.setSystemTime(Date.now() + 600_000);
  await dispatchAction(store, foregroundChanged(true));

  await pressControl('button', 'Resume');

  expect(screen.getByRole('heading', { name: 'Breathe out' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('7');
});

it('pauses when the screen is closed', async () => {
  const { store } = await startExercise();

  await goBack();

  expect(selectCurrentSession(store.getState()).status).toBe('paused');
});

it('leaves a timer session running when the screen is closed', async () => {
  const { store } = await renderApp('/breathing');
  await dispatchAction(store, startSession({ kind: 'timer', durationSec: 600 }));

  await goBack();

  expect(selectCurrentSession(store.getState()).status).toBe('running');
});

it('keeps its pattern while an exercise is in progress', async () => {
  const { store } = await startExercise();

  await dispatchAction(store, updateBreathingSetup({ patternId: 'box' }));

  expect(selectBreathingSetup(store.getState()).patternId).toBe('fourSevenEight');
});
