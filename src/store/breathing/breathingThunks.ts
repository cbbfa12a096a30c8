import { selectActiveSession } from '../sessions/currentSessionSlice';
import { pauseSession } from '../sessions/sessionThunks';
import type { AppThunk, RootState } from '../types';

import { breathingSetupSlice } from './breathingSetupSlice';
import type { BreathingSetup } from './breathingSetupSlice';

function selectIsBreathingActive(state: RootState): boolean {
  return selectActiveSession(state)?.kind === 'breathing';
}

/** Does nothing while an exercise is running or paused, because its phases derive from the setup. */
export function updateBreathingSetup(changes: Partial<BreathingSetup>): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsBreathingActive(getState())) dispatch(breathingSetupSlice.update(changes));
  };
}

/** Leaves a session of any other kind running. */
export function pauseBreathing(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsBreathingActive(getState())) dispatch(pauseSession());
  };
}
