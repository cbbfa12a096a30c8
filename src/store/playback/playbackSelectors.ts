import { findPresetTone } from '@/src/data/tones';

import { selectRunningAudioSession } from '../sessions/currentSessionSlice';
import { selectCustomToneById } from '../tones/customTonesSlice';
import type { RootState } from '../types';

import { isSameSound } from './sound';
import type { Sound } from './sound';

/** Returns `sound`, or null if it names a tone that has been deleted. */
export function selectExistingSound(state: RootState, sound: Sound | null): Sound | null {
  if (sound?.kind !== 'tone') return sound;
  return (findPresetTone(sound.toneId) ?? selectCustomToneById(state, sound.toneId)) ? sound : null;
}

/** Returns the sound that plays or is paused outside a session. */
export function selectStandaloneSound(state: RootState): Sound | null {
  return selectExistingSound(state, state.playback.sound);
}

/** Returns the one sound that plays, apart from the tuner's reference tone and the chime. */
export function selectPlayingSound(state: RootState): Sound | null {
  const session = selectRunningAudioSession(state);
  if (session) return selectExistingSound(state, session.sound);
  return state.playback.isPaused ? null : selectStandaloneSound(state);
}

export function selectIsSoundPlaying(state: RootState, sound: Sound): boolean {
  return isSameSound(selectPlayingSound(state), sound);
}

export function selectLacksHeadphones(state: RootState, sound: Sound | null): boolean {
  return sound?.kind === 'binaural' && !state.playback.isHeadphoneConnected;
}
