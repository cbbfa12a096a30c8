import { convertDbToAmplitude } from '../../src/dsp/level';

import { generateSilence, scaleToLevel, type SignalOptions } from './mixing';
import { createRandom } from './noise';

export interface SignalPartial {
  frequencyHz: number;
  /** Level relative to the other partials. Defaults to 0. */
  levelDb?: number;
  decayDbPerSecond?: number;
}

export interface ModulatedSignalOptions extends SignalOptions {
  /** Pitch offset of all partials over time, for glides and vibrato. */
  getOffsetCents?: (timeSeconds: number) => number;
}

export interface ToneOptions extends ModulatedSignalOptions {
  /** Frequency of the first partial. */
  frequencyHz: number;
}

export interface HarmonicToneOptions extends ToneOptions {
  /** Level of each partial, from the first. Defaults to 12 partials that fall 6 dB per octave. */
  partialLevelsDb?: number[];
  /** Stiffness coefficient B: partial n is proportional to n * sqrt(1 + B * n^2). Defaults to 0. */
  inharmonicity?: number;
  /** Decay of the first partial; partial n decays sqrt(n) times as fast. Defaults to 0. */
  decayDbPerSecond?: number;
}

/** Levels of `partialCount` partials that fall by `dbPerOctave`. */
export function createRolloffLevels(partialCount: number, dbPerOctave = 6): number[] {
  return Array.from({ length: partialCount }, (_, index) => -dbPerOctave * Math.log2(index + 1));
}

/** Sums sines with seeded phases. Partials at or above the Nyquist frequency are omitted. */
export function generatePartials(
  options: ModulatedSignalOptions & { partials: SignalPartial[] },
): Float32Array {
  const { sampleRate, partials, getOffsetCents } = options;
  const getRandom = createRandom(options.seed);
  const signal = generateSilence(options);
  const { sin, PI } = Math;
  const radiansPerHz = new Float64Array(signal.length).fill((2 * PI) / sampleRate);
  if (getOffsetCents) {
    for (let index = 0; index < signal.length; index++) {
      radiansPerHz[index] *= 2 ** (getOffsetCents(index / sampleRate) / 1200);
    }
  }
  for (const { frequencyHz, levelDb = 0, decayDbPerSecond = 0 } of partials) {
    if (frequencyHz >= sampleRate / 2) continue;
    const decayPerSample = convertDbToAmplitude(-decayDbPerSecond / sampleRate);
    let amplitude = convertDbToAmplitude(levelDb);
    let phase = 2 * PI * getRandom();
    for (let index = 0; index < signal.length; index++) {
      signal[index] += amplitude * sin(phase);
      phase += frequencyHz * radiansPerHz[index];
      amplitude *= decayPerSample;
    }
  }
  return scaleToLevel(signal, options.levelDbfs);
}

export function generateSine(options: ToneOptions): Float32Array {
  return generatePartials({ ...options, partials: [{ frequencyHz: options.frequencyHz }] });
}

export function generateHarmonicTone(options: HarmonicToneOptions): Float32Array {
  const { frequencyHz, inharmonicity = 0, decayDbPerSecond = 0 } = options;
  const partials = (options.partialLevelsDb ?? createRolloffLevels(12)).map((levelDb, index) => {
    const number = index + 1;
    const stretch = Math.sqrt((1 + inharmonicity * number ** 2) / (1 + inharmonicity));
    return {
      frequencyHz: frequencyHz * number * stretch,
      levelDb,
      decayDbPerSecond: decayDbPerSecond * Math.sqrt(number),
    };
  });
  return generatePartials({ ...options, partials });
}

/** A harmonic tone with the stiffness and decay of a steel guitar string. */
export function generatePluckedString(options: HarmonicToneOptions): Float32Array {
  return generateHarmonicTone({ inharmonicity: 0.00005, decayDbPerSecond: 6, ...options });
}

/** Mains hum: `frequencyHz` (50 or 60) and seven harmonics. */
export function generateMainsHum(options: ToneOptions): Float32Array {
  return generateHarmonicTone({ ...options, partialLevelsDb: createRolloffLevels(8) });
}
