import { createPartials, type Partials } from '../src/dsp/pitch/partials';

export interface TestPartialOptions {
  /** Relative weights. Defaults to equal. */
  weights?: number[];
  /** Prominence of each partial. Defaults to 40 dB above the noise. */
  prominence?: number;
}

/** Builds the input of the pitch detector's later stages from ascending frequencies. */
export function createTestPartials(
  frequenciesHz: number[],
  { weights = frequenciesHz.map(() => 1), prominence = 10_000 }: TestPartialOptions = {},
): Partials {
  const partials = createPartials(frequenciesHz.length);
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  partials.count = frequenciesHz.length;
  partials.frequencyHz.set(frequenciesHz);
  partials.weight.set(weights.map((weight) => weight / weightSum));
  partials.prominence.fill(prominence);
  partials.interferenceRatio.fill(1 / prominence);
  return partials;
}
