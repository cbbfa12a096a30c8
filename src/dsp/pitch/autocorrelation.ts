import type { Partials } from './partials';

/** A partial further than this from a harmonic, in fundamentals, does not belong to the note. */
export const MAX_HARMONIC_DEVIATION = 0.2;

/** A partial counts half when it misses its harmonic by this fraction plus `TOLERANCE_HZ`. */
const RELATIVE_TOLERANCE = 0.025;
const TOLERANCE_HZ = 2;
/** Correlation of a partial below the fundamental, which that fundamental cannot explain. */
const SUBHARMONIC_CORRELATION = -0.3;
/** Higher values make the harmonic spacing follow a stiff string's partials more slowly. */
const SPACING_INERTIA = 2;

/** A possible fundamental frequency and the evidence for it. */
export interface Candidate {
  frequencyHz: number;
  /** Normalized autocorrelation at the period: 1 if every partial is a harmonic. */
  correlation: number;
  /** Sum of the prominence of the harmonics. */
  prominence: number;
}

export function createCandidate(): Candidate {
  return { frequencyHz: 0, correlation: 0, prominence: 0 };
}

/**
 * Fills `candidate` with the autocorrelation of `partials` at the lag `1 / fundamentalHz`.
 *
 * By the Wiener-Khinchin theorem that is the sum of `weight * cos(2 * PI * frequency * lag)`, so a
 * few lags cost far less than an inverse FFT. The lag shortens along the sum to follow the widening
 * spacing of a stiff string's partials.
 */
export function correlatePartials(
  partials: Partials,
  fundamentalHz: number,
  candidate: Candidate,
): void {
  const { abs, cos, round, PI } = Math;
  const { count, frequencyHz, weight } = partials;
  let spacingHz = fundamentalHz;
  let correlation = 0;
  let prominence = 0;
  let weightedHzSum = 0;
  let hzWeightSum = 0;
  for (let index = 0; index < count; index++) {
    const partialHz = frequencyHz[index];
    const ratio = partialHz / spacingHz;
    if (ratio < 1 - MAX_HARMONIC_DEVIATION) {
      correlation += SUBHARMONIC_CORRELATION * weight[index];
      continue;
    }
    const harmonic = round(ratio);
    const deviation = ratio - harmonic;
    let term = weight[index] * cos(2 * PI * deviation);
    if (term > 0) {
      const error = (deviation * spacingHz) / (RELATIVE_TOLERANCE * partialHz + TOLERANCE_HZ);
      term /= 1 + error * error;
    }
    correlation += term;
    if (abs(deviation) > MAX_HARMONIC_DEVIATION) continue;
    // Harmonic n measures the spacing n times as precisely as the first does.
    const impliedHz = partialHz / harmonic;
    const precision = term * harmonic * harmonic;
    spacingHz += ((impliedHz - spacingHz) * precision) / (precision + SPACING_INERTIA);
    prominence += partials.prominence[index];
    weightedHzSum += term * term * impliedHz;
    hzWeightSum += term * term;
  }
  candidate.frequencyHz = hzWeightSum > 0 ? weightedHzSum / hzWeightSum : fundamentalHz;
  candidate.correlation = correlation;
  candidate.prominence = prominence;
}
