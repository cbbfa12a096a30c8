import type { Partials } from './partials';
import type { Spectrogram } from './spectrogram';

const MAX_FIT_HARMONIC = 12;
/** Standard deviation of a phase-advance measurement at a signal-to-noise ratio of 1. */
const NOISE_DEVIATION_HZ = 3;
/** Relative standard deviation of a real partial from the stiff-string model: 0.5 cents per harmonic. */
const MODEL_DEVIATION = 0.0003;
const STRETCH_DEVIATION = 0.0002;
const MAX_RELATIVE_OFFSET = 0.035;

export interface FrequencyEstimate {
  frequencyHz: number;
  /** Variance of the relative frequency error. */
  variance: number;
}

export function fitFirstPartial(
  partials: Partials,
  approximateHz: number,
  measureFrequency: Spectrogram['measureFrequency'],
  estimate: FrequencyEstimate,
): void {
  let sum = 0, sumX = 0, sumY = 0, sumXX = STRETCH_DEVIATION ** -2, sumXY = 0;
  for (let index = 0; index < partials.count; index++) {
    const ratio = partials.frequencyHz[index] / approximateHz;
    const harmonic = Math.round(ratio);
    if (harmonic > MAX_FIT_HARMONIC) break;
    if (harmonic === 0 || Math.abs(ratio / harmonic - 1) > MAX_RELATIVE_OFFSET || Math.abs(ratio-harmonic) > 0.25) continue;
    const frequencyHz = measureFrequency(partials.frequencyHz[index]);
    const weight = 1 / (((NOISE_DEVIATION_HZ / frequencyHz) ** 2 * partials.noisePower[index]) / partials.power[index] + (MODEL_DEVIATION * harmonic) ** 2);
    const x = harmonic * harmonic - 1;
    const y = frequencyHz / harmonic / approximateHz - 1;
    sum += weight; sumX += weight * x; sumY += weight * y; sumXX += weight * x * x; sumXY += weight * x * y;
  }
  if (sum === 0) { estimate.frequencyHz = approximateHz; estimate.variance = 1e-4; return; }
  const stretch = Math.max(0, (sumXY - (sumX * sumY) / sum) / (sumXX - (sumX * sumX) / sum));
  estimate.frequencyHz = approximateHz * (1 + (sumY - stretch * sumX) / sum);
  estimate.variance = 1 / (sum - (sumX * sumX) / sumXX);
}
