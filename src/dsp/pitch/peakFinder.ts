import { MIN_FREQUENCY_HZ } from './range';

/** Valleys on each side of a peak that estimate the noise under it. */
const VALLEY_RADIUS = 6;
/** Mean power of Gaussian noise divided by the geometric mean of its valleys. */
const VALLEY_TO_NOISE_RATIO = 5;
/** Rumble is assumed to reach into the tuner's range with power falling as frequency^-8. */
const RUMBLE_ROLLOFF_EXPONENT = 8;
/** Per frame. Rumble fluctuates, so its highest recent power is held. */
const RUMBLE_DECAY = 0.8;
const MIN_POWER = 1e-20;

/** Local maxima of a power spectrum in ascending frequency. Only `count` elements are valid. */
export interface Peaks {
  count: number;
  readonly frequencyHz: Float64Array;
  readonly power: Float64Array;
  /** Mean power of the noise around each peak. */
  readonly noisePower: Float64Array;
}

export interface PeakFinder {
  /** Returns an object that the next call overwrites. */
  findPeaks(power: Float64Array): Peaks;
}

export function createPeakFinder(binCount: number, binWidthHz: number): PeakFinder {
  const peaks: Peaks = {
    count: 0,
    frequencyHz: new Float64Array(binCount),
    power: new Float64Array(binCount),
    noisePower: new Float64Array(binCount),
  };
  const peakBins = new Uint16Array(binCount);
  // Element n is the sum of the log power of the valleys below the first n peaks.
  const valleyLogSums = new Float64Array(binCount);
  let rumblePower = 0;

  function findExtrema(power: Float64Array): number {
    const { log } = Math;
    const lastBin = power.length - 1;
    let count = 0;
    for (let bin = 0; bin < lastBin; ) {
      while (bin < lastBin && power[bin + 1] <= power[bin]) bin++;
      const valleyPower = power[bin];
      while (bin < lastBin && power[bin + 1] > power[bin]) bin++;
      if (bin === lastBin) break;
      peakBins[count] = bin;
      valleyLogSums[count + 1] = valleyLogSums[count] + log(valleyPower + MIN_POWER);
      count++;
    }
    return count;
  }

  return {
    findPeaks(power) {
      const { exp, log, max, min } = Math;
      const extremumCount = findExtrema(power);
      rumblePower = max(RUMBLE_DECAY * rumblePower, power[0]);
      let count = 0;
      for (let index = 0; index < extremumCount; index++) {
        const bin = peakBins[index];
        const center = power[bin];
        // A parabola through the log power of three bins.
        const leftDrop = log(center / (power[bin - 1] + MIN_POWER));
        const rightDrop = log(center / (power[bin + 1] + MIN_POWER));
        const frequencyHz = (bin + (0.5 * (leftDrop - rightDrop)) / (leftDrop + rightDrop)) * binWidthHz;
        if (!(frequencyHz >= MIN_FREQUENCY_HZ)) {
          rumblePower = max(rumblePower, center);
          continue;
        }
        const first = max(0, index + 1 - VALLEY_RADIUS);
        const end = min(extremumCount, index + 1 + VALLEY_RADIUS);
        const valleyPower = exp((valleyLogSums[end] - valleyLogSums[first]) / (end - first));
        peaks.frequencyHz[count] = frequencyHz;
        peaks.power[count] = center;
        peaks.noisePower[count++] =
          VALLEY_TO_NOISE_RATIO * valleyPower +
          rumblePower * (MIN_FREQUENCY_HZ / frequencyHz) ** RUMBLE_ROLLOFF_EXPONENT;
      }
      peaks.count = count;
      return peaks;
    },
  };
}
