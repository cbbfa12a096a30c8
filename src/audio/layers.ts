import { BEAT_HZ_BY_BAND } from '@/src/data/binauralBands';
import type { BinauralBand } from '@/src/data/binauralBands';
import type { ToneLayer } from '@/src/data/tones';
import type { Waveform } from '@/src/data/waveforms';

/** One oscillator of a voice. In each ear, the gains of a voice's layers sum to at most 1. */
export interface Layer {
  frequencyHz: number;
  gain: number;
  waveform: Waveform;
  /** Absent for both ears. */
  ear?: 'left' | 'right';
  /** The time in which a struck layer falls by 60 dB. Absent for a sustained layer. */
  decaySec?: number;
}

export function createSingleLayer(frequencyHz: number, waveform: Waveform): Layer[] {
  return [{ frequencyHz, gain: 1, waveform }];
}

/** Returns sine layers, scaled down together if their gains sum to more than 1. */
export function createMixedLayers(toneLayers: readonly ToneLayer[]): Layer[] {
  const gainSum = toneLayers.reduce((sum, { gain }) => sum + gain, 0);
  return toneLayers.map(({ hz, gain }) => ({
    frequencyHz: hz,
    gain: gain / Math.max(1, gainSum),
    waveform: 'sine',
  }));
}

export function createBinauralLayers(carrierHz: number, band: BinauralBand): Layer[] {
  return [
    { frequencyHz: carrierHz, gain: 1, waveform: 'sine', ear: 'left' },
    { frequencyHz: carrierHz + BEAT_HZ_BY_BAND[band], gain: 1, waveform: 'sine', ear: 'right' },
  ];
}

/** The inharmonic modes of a singing bowl. The detuned pairs give its slow beating. */
const BOWL_PARTIALS = [
  { frequencyRatio: 1, gain: 0.4, decayRatio: 1.6 },
  { frequencyRatio: 1.004, gain: 0.2, decayRatio: 1.6 },
  { frequencyRatio: 2.76, gain: 0.2, decayRatio: 0.9 },
  { frequencyRatio: 2.768, gain: 0.1, decayRatio: 0.9 },
  { frequencyRatio: 5.18, gain: 0.1, decayRatio: 0.35 },
];

export function createBowlLayers(fundamentalHz: number, durationSec: number): Layer[] {
  return BOWL_PARTIALS.map(({ frequencyRatio, gain, decayRatio }) => ({
    frequencyHz: fundamentalHz * frequencyRatio,
    gain,
    waveform: 'sine',
    decaySec: durationSec * decayRatio,
  }));
}
