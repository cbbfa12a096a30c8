import { isAnyOf } from '@reduxjs/toolkit';

import { appStarted, foregroundChanged, selectIsForeground } from '../lifecycleSlice';
import type { StartAppListening, StoreDependencies } from '../types';

import { selectCurrentSession } from './currentSessionSlice';
import { registerLockScreenListeners } from './registerLockScreenListeners';
import { getRemainingMs } from './sessionClock';
import { completeSessionIfDue, pauseSession } from './sessionThunks';

const isLifecycleAction = isAnyOf(appStarted, foregroundChanged);

export function registerSessionListeners(
  startListening: StartAppListening,
  dependencies: StoreDependencies,
): void {
  let deadlineTimeout: ReturnType<typeof setTimeout> | undefined;

  // Reconciles with the wall clock. In Android's background only the player reports the deadline.
  startListening({
    predicate: (action, state, previousState) =>
      isLifecycleAction(action) ||
      (previousState.currentSession.isLoaded &&
        selectCurrentSession(state) !== selectCurrentSession(previousState)),
    effect: (_action, { dispatch, getState }) => {
      function checkDeadline(): void {
        dispatch(completeSessionIfDue());
        clearTimeout(deadlineTimeout);
        const session = selectCurrentSession(getState());
        if (session?.status !== 'running') return;
        deadlineTimeout = setTimeout(checkDeadline, getRemainingMs(session, Date.now()));
      }
      checkDeadline();
    },
  });

  startListening({
    actionCreator: foregroundChanged,
    effect: (_action, { dispatch, getState }) => {
      const isBreathing = selectCurrentSession(getState())?.kind === 'breathing';
      if (isBreathing && !selectIsForeground(getState())) dispatch(pauseSession());
    },
  });

  registerLockScreenListeners(startListening, dependencies);
}
