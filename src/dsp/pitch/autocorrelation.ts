import type { Partials } from './partials';

/** Largest distance of a partial from a harmonic, in units of the fundamental. */
export const MAX_HARMONIC_DEVIATION = 0.2;
const INITIAL_SPACING_WEIGHT = 0.1;
const SPACING_MEMORY = 0.5;
const GAP_DISCOUNT = 0.93;
const GAP_WEIGHT_RATIO = 0.1;
const OCTAVE_EXPONENT = 0.05;

export interface Candidate {
  frequencyHz: number;
  correlation: number;
  score: number;
  /** Sum of the signal-to-noise power ratios of the harmonics. */
  signalToNoise: number;
}

export function createCandidate(): Candidate {
  return { frequencyHz: 0, correlation: 0, score: 0, signalToNoise: 0 };
}

export function evaluateCandidate(partials: Partials, frequencyHz: number, out: Candidate): void {
  const { abs, cos, round, PI } = Math;
  const { count, weight: weights, frequencyHz: frequencies } = partials;
  let spacingHz = frequencyHz;
  let spacingWeight = INITIAL_SPACING_WEIGHT;
  let previousHarmonic = 0;
  let previousWeight = 1;
  let correlation = 0;
  let score = 0;
  let signalToNoise = 0;
  let hzSum = 0;
  let hzWeight = 0;
  for (let index = 0; index < count; index++) {
    const weight = weights[index];
    const ratio = frequencies[index] / spacingHz;
    const harmonic = round(ratio);
    const term = harmonic === 0 ? -weight * LOW_PENALTY : weight * cos(2 * PI * ratio);
    correlation += term;
    const discount = GAP_DISCOUNT ** Math.max(0, harmonic - previousHarmonic - 1);
    score += term > 0 ? term * discount : term;
    if (harmonic === 0 || abs(ratio - harmonic) > MAX_HARMONIC_DEVIATION) continue;
    const credit = term * discount;
    const harmonicHz = frequencies[index] / harmonic;
    spacingWeight = SPACING_MEMORY * spacingWeight + credit;
    spacingHz += ((harmonicHz - spacingHz) * credit) / spacingWeight;
    signalToNoise += partials.power[index] / partials.noisePower[index];
    hzSum += credit * credit * harmonicHz;
    hzWeight += credit * credit;
    previousHarmonic = harmonic;
  }
  out.frequencyHz = hzWeight > 0 ? hzSum / hzWeight : frequencyHz;
  out.correlation = correlation;
  out.score = score * (frequencyHz / 200) ** OCTAVE_EXPONENT;
  out.signalToNoise = signalToNoise;
}
const LOW_PENALTY = 0.5;
