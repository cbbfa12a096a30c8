import { createRecordId } from '../createRecordId';
import { selectRunningAudioSession } from '../sessions/currentSessionSlice';
import { cancelSession, pauseSession, setSessionSound } from '../sessions/sessionThunks';
import type { AppThunk } from '../types';

import {
  selectIsSoundPlaying,
  selectLacksHeadphones,
  selectPlayingSound,
} from './playbackSelectors';
import {
  headphonesChanged,
  referenceToneStarted,
  selectIsHeadphoneConnected,
  setHeadphonePromptVisible,
  soundPaused,
  soundStarted,
  soundStopped,
  stopReferenceTone,
} from './playbackSlice';
import type { Sound } from './sound';

/** Replaces whatever plays. In a running session it replaces the sound and leaves the clock. */
export function playSound(sound: Sound): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectIsSoundPlaying(state, sound)) return;
    if (selectLacksHeadphones(state, sound)) dispatch(setHeadphonePromptVisible(true));
    else if (selectRunningAudioSession(state)) dispatch(setSessionSound(sound));
    else dispatch(soundStarted({ sound, startedAtMs: Date.now() }));
  };
}

/** Silences the sound. A binaural or resequencer session ends with its own sound; others run on. */
export function stopSound(): AppThunk {
  return (dispatch, getState) => {
    const session = selectRunningAudioSession(getState());
    if (session?.sound && session.sound.kind === session.kind) dispatch(cancelSession());
    else if (session) dispatch(setSessionSound(null));
    dispatch(soundStopped());
  };
}

export function toggleSound(sound: Sound): AppThunk {
  return (dispatch, getState) =>
    dispatch(selectIsSoundPlaying(getState(), sound) ? stopSound() : playSound(sound));
}

/** Sounds `hz` briefly. A running session's sound returns afterwards; any other sound stops. */
export function playReferenceTone(hz: number): AppThunk {
  return (dispatch) => {
    dispatch(referenceToneStarted({ id: createRecordId(), hz }));
  };
}

/** Pauses the running session and any sound. Nothing resumes by itself. */
export function pauseAllSound(): AppThunk {
  return (dispatch) => {
    dispatch(soundPaused());
    dispatch(pauseSession());
  };
}

/** Unplugging pauses any sound, which would otherwise move to the speaker. A silent timer runs on. */
export function applyHeadphoneState(isConnected: boolean): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const sound = selectPlayingSound(state);
    const wasInEars = selectIsHeadphoneConnected(state) || sound?.kind === 'binaural';
    if (!isConnected && wasInEars) {
      dispatch(stopReferenceTone());
      if (sound) dispatch(pauseAllSound());
      if (sound?.kind === 'binaural') dispatch(setHeadphonePromptVisible(true));
    }
    dispatch(headphonesChanged(isConnected));
  };
}

/** A suspended app receives no route events, so the state is read again when it wakes. */
export function refreshHeadphoneState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(applyHeadphoneState(await services.headphones.checkConnection()));
  };
}
