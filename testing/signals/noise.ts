import { generateSilence, scaleToLevel, type SignalOptions } from './mixing';

/** Returns a generator of values in [0, 1): a Weyl sequence through the MurmurHash3 finalizer. */
export function createRandom(seed = 1): () => number {
  let state = Math.imul(seed, 0x2c1b3c6d);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function generateWhiteNoise(options: SignalOptions): Float32Array {
  const getRandom = createRandom(options.seed);
  return scaleToLevel(
    generateSilence(options).map(() => 2 * getRandom() - 1),
    options.levelDbfs,
  );
}

const PINK_LOWEST_POLE_HZ = 5;
const PINK_POLE_RATIO = 4;

/**
 * Equal power per octave: white noise through first-order sections whose poles and zeros alternate
 * an octave apart, which averages to -3 dB per octave.
 */
export function generatePinkNoise(options: SignalOptions): Float32Array {
  const { sampleRate, levelDbfs } = options;
  const signal = generateWhiteNoise(options);
  for (let poleHz = PINK_LOWEST_POLE_HZ; poleHz < sampleRate; poleHz *= PINK_POLE_RATIO) {
    const pole = Math.exp((-2 * Math.PI * poleHz) / sampleRate);
    const zero = pole ** Math.sqrt(PINK_POLE_RATIO);
    let previousInput = 0;
    let output = 0;
    for (let index = 0; index < signal.length; index++) {
      output = signal[index] - zero * previousInput + pole * output;
      previousInput = signal[index];
      signal[index] = output;
    }
  }
  return scaleToLevel(signal, levelDbfs);
}
