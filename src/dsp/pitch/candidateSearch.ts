import { createCandidate, evaluateCandidate, type Candidate } from './autocorrelation';
import type { Partials } from './partials';
import { MIN_FREQUENCY_HZ } from './range';

const ANCHOR_COUNT = 3;
const MAX_ANCHOR_HARMONIC = 12;

function findHeaviestBelow({ count, weight }: Partials, weightLimit: number): number {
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

export function findBestCandidate(partials: Partials, best: Candidate): void {
  let bestHz = MIN_FREQUENCY_HZ;
  let bestScore = -Infinity;
  let weightLimit = Infinity;
  for (let anchor = 0; anchor < ANCHOR_COUNT; anchor++) {
    const index = findHeaviestBelow(partials, weightLimit);
    if (index < 0) break;
    weightLimit = partials.weight[index];
    for (let harmonic = 1; harmonic <= MAX_ANCHOR_HARMONIC; harmonic++) {
      const frequencyHz = partials.frequencyHz[index] / harmonic;
      if (frequencyHz < MIN_FREQUENCY_HZ) break;
      evaluateCandidate(partials, frequencyHz, best);
      if (best.score > bestScore) {
        bestScore = best.score;
        bestHz = frequencyHz;
      }
    }
  }
  evaluateCandidate(partials, bestHz, best);
}
