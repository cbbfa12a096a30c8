import { FRAME_SIZE } from '../../src/dsp/frame';
import { computeAcPower, convertDbToPower } from '../../src/dsp/level';

export interface SignalOptions {
  sampleRate: number;
  durationSeconds: number;
  /** RMS level of the whole signal. Defaults to -20 dBFS. */
  levelDbfs?: number;
  /** Seed of the noise or of the partials' phases. Defaults to 1. */
  seed?: number;
}

const DEFAULT_LEVEL_DBFS = -20;

export function generateSilence({ sampleRate, durationSeconds }: SignalOptions): Float32Array {
  return new Float32Array(Math.round(sampleRate * durationSeconds));
}

/** Returns a copy of `signal` whose RMS level is `levelDbfs`. */
export function scaleToLevel(signal: Float32Array, levelDbfs = DEFAULT_LEVEL_DBFS): Float32Array {
  const gain = Math.sqrt(convertDbToPower(levelDbfs) / computeAcPower(signal));
  return signal.map((sample) => sample * gain);
}

/** Sums the signals. The result is as long as the longest. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
  const output = new Float32Array(Math.max(...signals.map((signal) => signal.length)));
  for (const signal of signals) {
    for (let index = 0; index < signal.length; index++) output[index] += signal[index];
  }
  return output;
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const output = new Float32Array(signals.reduce((sum, signal) => sum + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    output.set(signal, offset);
    offset += signal.length;
  }
  return output;
}

/** Returns views of the complete frames of `signal`; a shorter remainder is dropped. */
export function splitIntoFrames(signal: Float32Array, frameSize = FRAME_SIZE): Float32Array[] {
  return Array.from({ length: Math.floor(signal.length / frameSize) }, (_, index) =>
    signal.subarray(index * frameSize, (index + 1) * frameSize),
  );
}
