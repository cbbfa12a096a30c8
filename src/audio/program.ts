import type { Layer } from './layers';

export interface ToneProgram {
  /** Layers glide while `key` stays the same. A new key replaces the voice with a crossfade. */
  key: string;
  layers: readonly Layer[];
  /** Absent for a tone that sounds until it is stopped. */
  durationSec?: number;
}

export interface SessionProgram {
  /** A new key reschedules the bells, the fade and the chime. */
  key: string;
  /** The wall-clock deadline. A session whose deadline has passed only sounds its chime. */
  deadlineMs: number;
  durationSec: number;
  /** 0 for no interval bell. */
  bellIntervalSec: number;
  fadeOutSec: number;
}

/** Everything that should sound. The player makes the audio graph match it. */
export interface Program {
  tone: ToneProgram | null;
  session: SessionProgram | null;
  /** From 0 to 1, as a share of `maxVolume`. */
  volume: number;
  maxVolume: number;
  /** Whether a tone that ends with this program fades slowly. */
  isReleaseSlow: boolean;
}

export type PlayerEvent = 'toneFinished' | 'deadlineReached' | 'chimeEnded' | 'outputFailed';

const MAX_BELL_VOLUME = 0.4;

/** Returns peak amplitudes. A bell sounds over the tone, so the two share `maxVolume`. */
export function computeLevels({ tone, session, volume, maxVolume }: Program): {
  tone: number;
  bell: number;
  chime: number;
} {
  const isShared = tone !== null && session !== null && session.bellIntervalSec > 0;
  const bellVolume = isShared ? Math.min(volume, MAX_BELL_VOLUME) : volume;
  const toneVolume = isShared ? volume * (1 - bellVolume) : volume;
  return { tone: toneVolume * maxVolume, bell: bellVolume * maxVolume, chime: volume * maxVolume };
}
