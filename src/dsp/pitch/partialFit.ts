import { MAX_HARMONIC_DEVIATION } from './autocorrelation';
import type { Partials } from './partials';

const MAX_HARMONIC = 12;
/** Partials further than this fraction from their harmonic are left out. */
const MAX_RELATIVE_OFFSET = 0.035;
/** Standard deviation of a phase-advance measurement at an interference ratio of 1. */
const NOISE_DEVIATION_HZ = 3;
/** Real partials miss the stiff-string model by about this fraction (1.7 cents) times their number. */
const MODEL_DEVIATION = 0.001;
/** Prior standard deviation of the stretch, which is half the inharmonicity coefficient B. */
const STRETCH_DEVIATION = 0.0002;

export interface FrequencyEstimate {
  frequencyHz: number;
  /** Variance of the relative error that noise causes. Infinity if no partial was usable. */
  variance: number;
}

/** True for a side lobe, an alias or a resonance within `radiusHz` of the real partial. */
function hasHeavierNeighbor(partials: Partials, index: number, radiusHz: number): boolean {
  const { count, frequencyHz, weight } = partials;
  for (
    let other = 0;
    other < count && frequencyHz[other] < frequencyHz[index] + radiusHz;
    other++
  ) {
    if (weight[other] > weight[index] && frequencyHz[other] > frequencyHz[index] - radiusHz)
      return true;
  }
  return false;
}

/**
 * Fills `estimate` with the frequency of the first partial, which may itself be inaudible.
 *
 * Partial n of a stiff string lies at `n * first * (1 + stretch * (n^2 - 1))`. That is a line in
 * `n^2 - 1`, fitted here by weighted least squares, with the most weight on low, clear partials.
 */
export function fitFirstPartial(
  partials: Partials,
  approximateHz: number,
  measureFrequency: (partialHz: number) => number,
  estimate: FrequencyEstimate,
): void {
  let weightSum = 0;
  let xSum = 0;
  let ySum = 0;
  let xxSum = STRETCH_DEVIATION ** -2;
  let xySum = 0;
  let noiseSum = 0;
  for (let index = 0; index < partials.count; index++) {
    const ratio = partials.frequencyHz[index] / approximateHz;
    const harmonic = Math.round(ratio);
    if (harmonic > MAX_HARMONIC) break;
    const maxDeviation = Math.min(MAX_HARMONIC_DEVIATION, MAX_RELATIVE_OFFSET * harmonic);
    if (Math.abs(ratio - harmonic) > maxDeviation) continue;
    if (hasHeavierNeighbor(partials, index, 2 * maxDeviation * approximateHz)) continue;
    const partialHz = measureFrequency(partials.frequencyHz[index]);
    const noiseVariance = (NOISE_DEVIATION_HZ / partialHz) ** 2 * partials.interferenceRatio[index];
    const weight = 1 / (noiseVariance + (MODEL_DEVIATION * harmonic) ** 2);
    const x = harmonic * harmonic - 1;
    const y = partialHz / (harmonic * approximateHz) - 1;
    weightSum += weight;
    xSum += weight * x;
    ySum += weight * y;
    xxSum += weight * x * x;
    xySum += weight * x * y;
    noiseSum += weight * weight * noiseVariance;
  }
  if (weightSum === 0) {
    estimate.frequencyHz = approximateHz;
    estimate.variance = Infinity;
    return;
  }
  const slope = (weightSum * xySum - xSum * ySum) / (weightSum * xxSum - xSum * xSum);
  // Stiffness only raises partials.
  const stretch = Math.max(0, slope);
  estimate.frequencyHz = approximateHz * (1 + (ySum - stretch * xSum) / weightSum);
  estimate.variance = noiseSum / weightSum / (weightSum - (xSum * xSum) / xxSum);
}
