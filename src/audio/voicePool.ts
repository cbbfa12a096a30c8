import { getScheduleTime } from './automation';
import type { AudioEngine } from './engine';
import { startVoice } from './voice';
import type { Voice, VoiceOptions } from './voice';

/** Holds every connected voice, which also keeps its ended handler from being garbage-collected. */
export interface VoicePool {
  /** Returns the earliest time for the next change. */
  getTime: () => number;
  addVoice: (time: number, options: VoiceOptions) => Voice;
  isEmpty: () => boolean;
  disposeAll: () => void;
}

export function createVoicePool(engine: AudioEngine, onEmptied: () => void): VoicePool {
  const voices = new Set<Voice>();
  return {
    getTime: () => getScheduleTime(engine),
    addVoice(time, options) {
      const voice = startVoice(engine, time, options, () => {
        voices.delete(voice);
        if (voices.size === 0) onEmptied();
      });
      voices.add(voice);
      return voice;
    },
    isEmpty: () => voices.size === 0,
    disposeAll: () => voices.forEach((voice) => voice.dispose()),
  };
}
