import type { Peaks } from './peakFinder';

/** Multiple of the noise power that is subtracted from each peak. */
const NOISE_MARGIN = 2;
/** Multiple of the background power that is subtracted from each peak. */
const BACKGROUND_MARGIN = 2;
/** Applied to power. Below 1, so that one loud partial does not decide the period alone. */
const WEIGHT_EXPONENT = 0.5;
/** Weights fall 6 dB per octave above this frequency, where partials are least harmonic. */
const TILT_CORNER_HZ = 1000;
const MIN_RELATIVE_WEIGHT = 0.02;

/** The peaks that stand out of the noise, in ascending frequency. */
export interface Partials extends Peaks {
  /** Share of each partial in the autocorrelation. */
  readonly weight: Float64Array;
  /** Power of the partials above the noise and the background. */
  totalPower: number;
}

export function createPartials(capacity: number): Partials {
  return {
    count: 0,
    totalPower: 0,
    frequencyHz: new Float64Array(capacity),
    power: new Float64Array(capacity),
    noisePower: new Float64Array(capacity),
    weight: new Float64Array(capacity),
  };
}

export function selectPartials(
  peaks: Peaks,
  background: Float64Array | null,
  binWidthHz: number,
  partials: Partials,
): void {
  const { max, round, sqrt } = Math;
  const { weight } = partials;
  let maxWeight = 0;
  let totalPower = 0;
  for (let index = 0; index < peaks.count; index++) {
    const frequencyHz = peaks.frequencyHz[index];
    const backgroundPower = background ? background[round(frequencyHz / binWidthHz)] : 0;
    const excessPower = peaks.power[index] - max(NOISE_MARGIN * peaks.noisePower[index], BACKGROUND_MARGIN * backgroundPower);
    weight[index] = 0;
    if (excessPower <= 0) continue;
    totalPower += excessPower;
    weight[index] = excessPower ** WEIGHT_EXPONENT / sqrt(1 + (frequencyHz / TILT_CORNER_HZ) ** 2);
    maxWeight = max(maxWeight, weight[index]);
  }
  let count = 0;
  let weightSum = 0;
  for (let index = 0; index < peaks.count; index++) {
    if (weight[index] <= MIN_RELATIVE_WEIGHT * maxWeight) continue;
    partials.frequencyHz[count] = peaks.frequencyHz[index];
    partials.power[count] = peaks.power[index];
    partials.noisePower[count] = peaks.noisePower[index];
    weightSum += weight[count++] = weight[index];
  }
  for (let index = 0; index < count; index++) weight[index] /= weightSum;
  partials.count = count;
  partials.totalPower = totalPower;
}
