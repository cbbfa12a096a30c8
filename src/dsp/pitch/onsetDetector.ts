import { computeAcPower } from '../level';

import { BLOCK_SIZE } from './bandFilter';
import { createHighPass } from './highPass';

/** Rumble must neither cause an onset nor hide one, so the level is measured above this. */
const CUTOFF_HZ = 100;
/** A rise of 4.8 dB. */
const ONSET_POWER_RATIO = 3;

export interface OnsetDetector {
  /** Returns true for the first block of each sudden rise in level. */
  detectOnset(block: Float64Array): boolean;
  /** Makes the next audible block an onset. */
  reset(): void;
}

export function createOnsetDetector(blockSampleRate: number): OnsetDetector {
  const applyFirstHighPass = createHighPass(CUTOFF_HZ, blockSampleRate);
  const applySecondHighPass = createHighPass(CUTOFF_HZ, blockSampleRate);
  const filtered = new Float64Array(BLOCK_SIZE);
  // Of the four previous blocks, oldest first.
  const powers = new Float64Array(4);
  let wasRising = false;
  return {
    detectOnset(block) {
      applyFirstHighPass(block, filtered);
      applySecondHighPass(filtered, filtered);
      const power = computeAcPower(filtered);
      // The two oldest blocks are the reference, so a rise spread over three blocks counts. Using
      // two absorbs the ripple of a bass note, which has one or two pulses in a block.
      const isRising = power > ONSET_POWER_RATIO * Math.max(powers[0], powers[1]);
      const isOnset = isRising && !wasRising && power > Math.max(powers[2], powers[3]);
      wasRising = isRising;
      powers.copyWithin(0, 1);
      powers[3] = power;
      return isOnset;
    },
    reset() {
      powers.fill(0);
      wasRising = false;
    },
  };
}
