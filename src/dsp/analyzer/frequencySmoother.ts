import { convertDbToPower } from '../level';
import { createSlidingBuffer } from '../slidingBuffer';

import { isSamePartial } from './lowestMode';

/** About one second. */
const HISTORY_LENGTH = 24;
/** Two readings at full level that differ by more than this are a change of pitch. */
const MAX_JITTER_HZ = 1.5;

export interface FrequencySmoother {
  /** Adds a measurement and returns the smoothed frequency. */
  append(frequencyHz: number, levelDbfs: number): number;
  clear(): void;
}

/**
 * Averages the latest run of agreeing measurements, weighted by power. The frequency of a beating
 * partial swings most where its level dips, so the dips count little; a glide ends the run at once.
 */
export function createFrequencySmoother(): FrequencySmoother {
  const frequencies = createSlidingBuffer(HISTORY_LENGTH);
  const powers = createSlidingBuffer(HISTORY_LENGTH);
  const entry = new Float64Array(1);

  return {
    append(frequencyHz, levelDbfs) {
      if (!isSamePartial(frequencies.samples[HISTORY_LENGTH - 1], frequencyHz)) powers.clear();
      const power = convertDbToPower(levelDbfs);
      frequencies.append(entry.fill(frequencyHz));
      powers.append(entry.fill(power));

      const maxPower = powers.samples.reduce((max, value) => Math.max(max, value));
      let weightedSum = 0;
      let powerSum = 0;
      for (let index = HISTORY_LENGTH - 1; index >= 0; index--) {
        const pastHz = frequencies.samples[index];
        const pastPower = powers.samples[index];
        const reliability = Math.min(power, pastPower) / maxPower;
        const isJitter = Math.abs(pastHz - frequencyHz) * reliability <= MAX_JITTER_HZ;
        if (!isJitter || !isSamePartial(pastHz, frequencyHz)) break;
        weightedSum += pastHz * pastPower;
        powerSum += pastPower;
      }
      return weightedSum / powerSum;
    },
    clear: powers.clear,
  };
}
