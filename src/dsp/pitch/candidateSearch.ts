import { correlatePartials, createCandidate, type Candidate } from './autocorrelation';
import { MIN_FREQUENCY_HZ } from './frequencies';
import type { Partials } from './partials';

/** One of this many heaviest partials is assumed to belong to the note. */
const ANCHOR_COUNT = 3;
/** Highest harmonic number that such a partial may have. */
const MAX_ANCHOR_HARMONIC = 12;
/**
 * Every multiple of a period correlates as well as the period, and better if it happens to fit a
 * stray partial. So the highest note within this ratio of the best correlation wins.
 */
const PEAK_RATIO = 0.86;
const SEMITONE_RATIO = 2 ** (1 / 12);

export interface BestCandidate extends Candidate {
  /** Correlation that a higher note lacked to win. A small lead suggests a subharmonic. */
  lead: number;
  /** Weight of the heaviest partial. */
  dominance: number;
}

/** Returns the most likely fundamental, in an object that the next call overwrites. */
export type CandidateSearch = (partials: Partials) => BestCandidate;

/** Returns the index of the heaviest partial lighter than `weightLimit`, or -1. */
function findHeaviestIndex({ count, weight }: Partials, weightLimit: number): number {
  let heaviestIndex = -1;
  let heaviestWeight = 0;
  for (let index = 0; index < count; index++) {
    if (weight[index] > heaviestWeight && weight[index] < weightLimit) {
      heaviestIndex = index;
      heaviestWeight = weight[index];
    }
  }
  return heaviestIndex;
}

/** Writes the subharmonics of the heaviest partials to `fundamentalsHz` and returns their count. */
function listFundamentals(partials: Partials, fundamentalsHz: Float64Array): number {
  let count = 0;
  let weightLimit = Infinity;
  for (let anchor = 0; anchor < ANCHOR_COUNT; anchor++) {
    const index = findHeaviestIndex(partials, weightLimit);
    if (index < 0) break;
    weightLimit = partials.weight[index];
    for (let harmonic = 1; harmonic <= MAX_ANCHOR_HARMONIC; harmonic++) {
      const fundamentalHz = partials.frequencyHz[index] / harmonic;
      if (fundamentalHz >= MIN_FREQUENCY_HZ) fundamentalsHz[count++] = fundamentalHz;
    }
  }
  return count;
}

export function createCandidateSearch(): CandidateSearch {
  const fundamentalsHz = new Float64Array(ANCHOR_COUNT * MAX_ANCHOR_HARMONIC);
  const correlations = new Float64Array(fundamentalsHz.length);
  const best: BestCandidate = { ...createCandidate(), lead: 0, dominance: 0 };
  let count = 0;

  /** Returns the index of the best-correlated fundamental above `lowerLimitHz`, or -1. */
  function findBestIndexAbove(lowerLimitHz: number): number {
    let bestIndex = -1;
    for (let index = 0; index < count; index++) {
      if (fundamentalsHz[index] <= lowerLimitHz) continue;
      if (bestIndex < 0 || correlations[index] > correlations[bestIndex]) bestIndex = index;
    }
    return bestIndex;
  }

  return (partials) => {
    count = listFundamentals(partials, fundamentalsHz);
    if (count === 0) {
      best.frequencyHz = best.correlation = best.prominence = best.lead = best.dominance = 0;
      return best;
    }
    for (let index = 0; index < count; index++) {
      correlatePartials(partials, fundamentalsHz[index], best);
      correlations[index] = best.correlation;
    }
    let rivalIndex = findBestIndexAbove(0);
    const threshold = PEAK_RATIO * correlations[rivalIndex];
    let bestHz: number;
    do {
      bestHz = fundamentalsHz[rivalIndex];
      rivalIndex = findBestIndexAbove(SEMITONE_RATIO * bestHz);
    } while (rivalIndex >= 0 && correlations[rivalIndex] >= threshold);
    correlatePartials(partials, bestHz, best);
    best.lead = threshold - (rivalIndex >= 0 ? correlations[rivalIndex] : 0);
    best.dominance = partials.weight[findHeaviestIndex(partials, Infinity)];
    return best;
  };
}
