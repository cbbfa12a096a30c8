import { correlatePartials, createCandidate, type Candidate } from './autocorrelation';
import { MIN_FREQUENCY_HZ } from './frequencies';
import type { Partials } from './partials';

/** One of this many heaviest partials is assumed to belong to the note. */
const ANCHOR_COUNT = 3;
/** Highest harmonic number that such a partial may have. */
const MAX_ANCHOR_HARMONIC = 12;
const SEMITONE_RATIO = 2 ** (1 / 12);

export interface BestCandidate extends Candidate {
  /** `score` minus that of the best higher note. A small lead suggests a subharmonic. */
  lead: number;
  /** Weight of the heaviest partial. */
  dominance: number;
}

/** Returns the candidate with the highest score, in an object that the next call overwrites. */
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
  const scores = new Float64Array(fundamentalsHz.length);
  const best: BestCandidate = { ...createCandidate(), lead: 0, dominance: 0 };
  return (partials) => {
    const count = listFundamentals(partials, fundamentalsHz);
    let bestHz = MIN_FREQUENCY_HZ;
    let bestScore = -Infinity;
    for (let index = 0; index < count; index++) {
      correlatePartials(partials, fundamentalsHz[index], best);
      scores[index] = best.score;
      if (best.score > bestScore) {
        bestScore = best.score;
        bestHz = fundamentalsHz[index];
      }
    }
    correlatePartials(partials, bestHz, best);
    best.dominance = count > 0 ? partials.weight[findHeaviestIndex(partials, Infinity)] : 0;
    best.lead = best.score;
    for (let index = 0; index < count; index++) {
      if (fundamentalsHz[index] > SEMITONE_RATIO * bestHz) {
        best.lead = Math.min(best.lead, best.score - scores[index]);
      }
    }
    return best;
  };
}
