import { createBinauralLayers, createMixedLayers, createSingleLayer } from '@/src/audio/layers';
import type { Program, SessionProgram, ToneProgram } from '@/src/audio/program';
import { findPresetTone, HYDROGEN_HZ, OXYGEN_HZ } from '@/src/data/tones';
import type { ToneLayer } from '@/src/data/tones';
import type { Waveform } from '@/src/data/waveforms';

import { selectIsForeground } from '../lifecycleSlice';
import {
  selectActiveSession,
  selectCurrentSession,
  selectRunningAudioSession,
} from '../sessions/currentSessionSlice';
import { selectSettings } from '../settings/settingsSlice';
import { selectCustomToneById } from '../tones/customTonesSlice';
import type { RootState } from '../types';

import { selectLacksHeadphones, selectPlayingSound } from './playbackSelectors';
import type { Sound } from './sound';
import { selectSoundSettings } from './soundSettingsSlice';

const REFERENCE_TONE_SEC = 2;
/** Phone speakers reproduce little below 300 Hz, so harmonics carry the pitch of low strings. */
const REFERENCE_HARMONIC_GAINS = [1, 0.6, 0.5, 0.4, 0.3, 0.25, 0.2, 0.15];

function createSingleTone(name: string, hz: number, waveform: Waveform): ToneProgram {
  return { key: `${name}/${waveform}`, layers: createSingleLayer(hz, waveform) };
}

function selectResequencerLayers(state: RootState): ToneLayer[] {
  const { hydrogenLevel, oxygenLevel, personalLevel } = selectSoundSettings(state);
  const { personalHz } = selectSettings(state);
  return [
    { hz: HYDROGEN_HZ, gain: hydrogenLevel },
    { hz: OXYGEN_HZ, gain: oxygenLevel },
    ...(personalHz === undefined ? [] : [{ hz: personalHz, gain: personalLevel }]),
  ];
}

function selectToneOfSound(state: RootState, sound: Sound): ToneProgram | null {
  const { generatorHz, generatorWaveform, carrierHz } = selectSoundSettings(state);
  switch (sound.kind) {
    case 'tone': {
      const preset = findPresetTone(sound.toneId);
      if (preset) return { key: preset.id, layers: createMixedLayers(preset.layers) };
      const customTone = selectCustomToneById(state, sound.toneId);
      return customTone
        ? createSingleTone(customTone.id, customTone.hz, customTone.waveform)
        : null;
    }
    case 'frequency':
      return createSingleTone(`frequency/${sound.hz}`, sound.hz, sound.waveform);
    case 'generator':
      return createSingleTone('generator', generatorHz, generatorWaveform);
    case 'binaural':
      return { key: 'binaural', layers: createBinauralLayers(carrierHz, sound.band) };
    case 'resequencer': {
      const layers = createMixedLayers(selectResequencerLayers(state));
      return { key: `resequencer/${layers.length}`, layers };
    }
  }
}

function selectToneProgram(state: RootState): ToneProgram | null {
  const { referenceTone } = state.playback;
  if (referenceTone) {
    const harmonics = REFERENCE_HARMONIC_GAINS.map((gain, index) => ({
      hz: referenceTone.hz * (index + 1),
      gain,
    }));
    return {
      key: referenceTone.id,
      layers: createMixedLayers(harmonics),
      durationSec: REFERENCE_TONE_SEC,
    };
  }
  const sound = selectPlayingSound(state);
  return sound && !selectLacksHeadphones(state, sound) ? selectToneOfSound(state, sound) : null;
}

function selectSessionProgram(state: RootState): SessionProgram | null {
  const { chimingSessionId } = state.playback;
  const currentSession = selectCurrentSession(state);
  const isChiming = currentSession?.id === chimingSessionId;
  const session = isChiming ? currentSession : selectRunningAudioSession(state);
  if (!session) return null;
  return {
    key: `${session.id}/${session.bellIntervalMin}/${session.fadeOutSec}`,
    deadlineMs: session.deadlineMs ?? 0,
    durationSec: session.durationSec,
    bellIntervalSec: session.bellIntervalMin * 60,
    fadeOutSec: Math.min(session.fadeOutSec, session.durationSec),
  };
}

/** Derives everything that should sound, so at most one tone can play. */
export function selectProgram(state: RootState): Program {
  return {
    tone: selectToneProgram(state),
    session: selectSessionProgram(state),
    volume: selectSoundSettings(state).volume,
    maxVolume: selectSettings(state).maxVolume,
    // Unplugging can pause a session in the background, and that must be silent at once.
    isReleaseSlow: !selectIsForeground(state) && !selectActiveSession(state),
  };
}
