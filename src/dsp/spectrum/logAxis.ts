import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '../../data/limits';

const FREQUENCY_RATIO = MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ;

/** `position` is 0 at 20 Hz and 1 at 20 kHz. */
export function convertPositionToHz(position: number): number {
  return MIN_FREQUENCY_HZ * FREQUENCY_RATIO ** position;
}

export function convertHzToPosition(frequencyHz: number): number {
  return Math.log(frequencyHz / MIN_FREQUENCY_HZ) / Math.log(FREQUENCY_RATIO);
}
