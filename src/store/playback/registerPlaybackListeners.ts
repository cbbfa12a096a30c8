import { isAnyOf } from '@reduxjs/toolkit';

import type { PlayerListener } from '@/src/audio/createPlayer';

import { appStarted, foregroundChanged } from '../lifecycleSlice';
import { localDataDeleted } from '../persistence/storageStatusSlice';
import { completeSession } from '../sessions/sessionThunks';
import { showToast } from '../toastSlice';
import type { AppDispatch, RootState, StartAppListening, StoreDependencies } from '../types';

import { chimeEnded, soundStopped, stopReferenceTone } from './playbackSlice';
import { applyHeadphoneState, pauseAllSound, refreshHeadphoneState } from './playbackThunks';
import { selectProgram } from './selectProgram';

const PROGRAM_INPUTS: readonly (keyof RootState)[] = [
  'currentSession',
  'customTones',
  'lifecycle',
  'playback',
  'settings',
  'soundSettings',
  'soundSettingsDraft',
];

function createPlayerListener(dispatch: AppDispatch): PlayerListener {
  return (event) => {
    if (event === 'toneFinished') dispatch(stopReferenceTone());
    if (event === 'deadlineReached') dispatch(completeSession());
    if (event === 'chimeEnded') dispatch(chimeEnded());
    if (event === 'interrupted' || event === 'outputFailed') dispatch(pauseAllSound());
    if (event === 'outputFailed') {
      dispatch(showToast({ kind: 'error', messageKey: 'playback.outputFailed' }));
    }
  };
}

export function registerPlaybackListeners(
  startListening: StartAppListening,
  { services: { headphones, player } }: StoreDependencies,
): void {
  // A stored session must not sound before `appStarted` has reconciled it with the clock.
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch, getState }) => {
      player.setListener(createPlayerListener(dispatch));
      headphones.subscribe((isConnected) => dispatch(applyHeadphoneState(isConnected)));
      startListening({
        predicate: (_anyAction, state, previousState) =>
          PROGRAM_INPUTS.some((name) => state[name] !== previousState[name]),
        effect: () => player.setProgram(selectProgram(getState())),
      });
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, localDataDeleted, foregroundChanged),
    effect: async (_action, { dispatch, getState }) => {
      await dispatch(refreshHeadphoneState());
      player.setProgram(selectProgram(getState()));
    },
  });

  startListening({
    actionCreator: foregroundChanged,
    effect: ({ payload: isForeground }, { dispatch, getState }) => {
      const { sound, isPaused } = getState().playback;
      if (isForeground) return;
      dispatch(sound && !isPaused ? soundStopped() : stopReferenceTone());
    },
  });
}
