import { MIN_FREQUENCY_HZ } from './frequencies';
import type { Peaks } from './peaks';

/** Valleys on each side of a peak that estimate the noise under it. */
const VALLEY_COUNT = 6;
/** Mean power of Gaussian noise divided by the estimate from its valleys. */
const VALLEY_TO_NOISE_RATIO = 5;
/** Valleys next to a peak below this frequency may be filled by rumble, which is modelled apart. */
const MIN_VALLEY_HZ = 50;
/** Rumble is assumed to reach into the tuner's range with a power that falls 24 dB per octave. */
const RUMBLE_ROLLOFF_EXPONENT = 8;
/** Per frame. Rumble fluctuates, so its recent mean counts too. */
const RUMBLE_AVERAGING_RATE = 0.1;

export interface NoiseEstimator {
  /** Mean noise power around each peak. */
  readonly noisePower: Float64Array;
  /** Fills `noisePower`. */
  estimateNoise(peaks: Peaks): void;
}

function findRumblePower({ count, frequencyHz, power }: Peaks): number {
  let rumblePower = 0;
  for (let index = 0; index < count && frequencyHz[index] < MIN_FREQUENCY_HZ; index++) {
    rumblePower = Math.max(rumblePower, power[index]);
  }
  return rumblePower;
}

/**
 * Estimates noise from the valleys between peaks, which stay deep even between the close partials
 * of a bass note. The louder side counts, so that the edge of a noise band is not taken for a tone.
 */
export function createNoiseEstimator(capacity: number): NoiseEstimator {
  const noisePower = new Float64Array(capacity);
  // Element n is the sum of the first n elements of valleyLogPower.
  const logSums = new Float64Array(capacity + 1);
  let meanRumblePower = 0;

  function estimateNoise(peaks: Peaks): void {
    const { exp, max, min } = Math;
    const { count, frequencyHz, valleyLogPower } = peaks;
    const currentRumblePower = findRumblePower(peaks);
    meanRumblePower += RUMBLE_AVERAGING_RATE * (currentRumblePower - meanRumblePower);
    const rumblePower = max(currentRumblePower, meanRumblePower);
    let firstValley = 0;
    for (let index = 0; index < count; index++) {
      logSums[index + 1] = logSums[index] + valleyLogPower[index];
      if (frequencyHz[index] < MIN_VALLEY_HZ) firstValley = index + 2;
    }
    for (let index = 0; index < count; index++) {
      const split = index + 1;
      const start = max(firstValley, split - VALLEY_COUNT);
      const end = min(count, split + VALLEY_COUNT);
      const lower = start < split ? (logSums[split] - logSums[start]) / (split - start) : -Infinity;
      const upper =
        split < end ? (logSums[end] - logSums[split]) / (end - split) : valleyLogPower[index];
      noisePower[index] =
        VALLEY_TO_NOISE_RATIO * exp(max(lower, upper)) +
        rumblePower * (MIN_FREQUENCY_HZ / frequencyHz[index]) ** RUMBLE_ROLLOFF_EXPONENT;
    }
  }

  return { noisePower, estimateNoise };
}
