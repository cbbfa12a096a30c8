import { isSameNote } from './frequencies';
import type { FrequencyEstimate } from './partialFit';

/** Expected relative change per frame of a held note (0.35 cents). */
const DRIFT_DEVIATION = 0.0002;
/** A change of more standard deviations than this is an outlier, or, if repeated, a real change. */
const OUTLIER_DEVIATION_COUNT = 3;

export interface FrequencySmoother {
  /** Returns the smoothed frequency. Smoothing starts again when `noteHz` is another note. */
  smoothFrequency(estimate: FrequencyEstimate, noteHz: number): number;
  reset(): void;
}

/** A Kalman filter: clear frames pass almost unchanged, and noisy ones are averaged. */
export function createFrequencySmoother(): FrequencySmoother {
  let smoothedHz = 0;
  let variance = 0;
  let wasOutlier = false;
  return {
    smoothFrequency(estimate, noteHz) {
      if (!isSameNote(noteHz, smoothedHz)) {
        smoothedHz = estimate.frequencyHz;
        variance = estimate.variance;
        return smoothedHz;
      }
      variance += DRIFT_DEVIATION ** 2;
      const change = estimate.frequencyHz / smoothedHz - 1;
      const isOutlier = change ** 2 > OUTLIER_DEVIATION_COUNT ** 2 * (variance + estimate.variance);
      const isFirstOutlier = isOutlier && !wasOutlier;
      wasOutlier = isOutlier;
      if (isFirstOutlier) return smoothedHz;
      if (isOutlier) variance = change ** 2 - OUTLIER_DEVIATION_COUNT ** 2 * estimate.variance;
      const gain = variance / (variance + estimate.variance);
      variance *= 1 - gain;
      smoothedHz *= 1 + gain * change;
      return smoothedHz;
    },
    reset() {
      smoothedHz = 0;
    },
  };
}
