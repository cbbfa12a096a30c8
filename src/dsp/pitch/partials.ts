import type { Peaks } from './peaks';

/** Multiple of the noise power that a partial must exceed. About two noise peaks per frame do. */
const NOISE_MARGIN = 8;
/** Multiple of the background power that a partial must exceed. */
const BACKGROUND_MARGIN = 2;
/** Applied to power. It is below 1 so that one loud partial does not decide the period alone. */
const WEIGHT_EXPONENT = 0.57;
/** Weights fall 6 dB per octave above this frequency, where partials are least harmonic. */
const TILT_CORNER_HZ = 1000;
/** Partials lighter than this share of the heaviest are dropped, which bounds the work per frame. */
const MIN_RELATIVE_WEIGHT = 0.01;

/** The peaks above the noise and the background, in ascending frequency. */
export interface Partials {
  count: number;
  readonly frequencyHz: Float64Array;
  /** Share of each partial in the autocorrelation. The weights sum to 1. */
  readonly weight: Float64Array;
  /** Signal-to-noise power ratio in excess of what noise alone reaches. */
  readonly prominence: Float64Array;
  /** Power of the noise and the background, divided by that of the partial. */
  readonly interferenceRatio: Float64Array;
  /** Share of the power above the noise that is also above the background. */
  foregroundShare: number;
}

export interface PartialSource {
  peaks: Peaks;
  /** Per peak. */
  noisePower: Float64Array;
  /** Per bin. */
  backgroundPower: Float64Array;
  binWidthHz: number;
}

export function createPartials(capacity: number): Partials {
  return {
    count: 0,
    frequencyHz: new Float64Array(capacity),
    weight: new Float64Array(capacity),
    prominence: new Float64Array(capacity),
    interferenceRatio: new Float64Array(capacity),
    foregroundShare: 0,
  };
}

/** Fills `partials` with the peaks that stand out. */
export function selectPartials(source: PartialSource, partials: Partials): void {
  const { peaks, noisePower, backgroundPower, binWidthHz } = source;
  let count = 0;
  let tonalPower = 0;
  let foregroundPower = 0;
  for (let index = 0; index < peaks.count; index++) {
    const power = peaks.power[index];
    const noise = noisePower[index];
    if (power <= NOISE_MARGIN * noise) continue;
    tonalPower += power - NOISE_MARGIN * noise;
    const frequencyHz = peaks.frequencyHz[index];
    const background = backgroundPower[Math.round(frequencyHz / binWidthHz)];
    const excessPower = power - Math.max(NOISE_MARGIN * noise, BACKGROUND_MARGIN * background);
    if (excessPower <= 0) continue;
    foregroundPower += excessPower;
    partials.frequencyHz[count] = frequencyHz;
    partials.weight[count] =
      excessPower ** WEIGHT_EXPONENT / Math.hypot(1, frequencyHz / TILT_CORNER_HZ);
    partials.prominence[count] = power / noise - NOISE_MARGIN;
    partials.interferenceRatio[count++] = (noise + background) / power;
  }
  partials.count = count;
  partials.foregroundShare = tonalPower > 0 ? foregroundPower / tonalPower : 0;
  pruneAndNormalize(partials);
}

function pruneAndNormalize(partials: Partials): void {
  const { frequencyHz, weight, prominence, interferenceRatio } = partials;
  let maxWeight = 0;
  for (let index = 0; index < partials.count; index++)
    maxWeight = Math.max(maxWeight, weight[index]);
  let count = 0;
  let weightSum = 0;
  for (let index = 0; index < partials.count; index++) {
    if (weight[index] < MIN_RELATIVE_WEIGHT * maxWeight) continue;
    weightSum += weight[index];
    frequencyHz[count] = frequencyHz[index];
    weight[count] = weight[index];
    prominence[count] = prominence[index];
    interferenceRatio[count++] = interferenceRatio[index];
  }
  for (let index = 0; index < count; index++) weight[index] /= weightSum;
  partials.count = count;
}
