import { createDecimator } from '../decimator';
import { FRAME_SIZE } from '../frame';

import { createHighPass } from './highPass';

export const DECIMATION_FACTOR = 4;

/** Samples in one decimated frame. */
export const BLOCK_SIZE = FRAME_SIZE / DECIMATION_FACTOR;

const LOW_PASS_TAP_COUNT = 32;
/** Puts the -6 dB point at 4.6 kHz for a sample rate of 44.1 kHz. */
const LOW_PASS_CUTOFF_RATIO = 0.84;
const DC_CUTOFF_HZ = 5;

/** Turns a frame into a block of `BLOCK_SIZE` samples, in a buffer that the next call overwrites. */
export type BandFilter = (frame: Float32Array) => Float64Array;

/** Reduces the input to the tuner's band: decimates it and removes its DC offset. */
export function createBandFilter(sampleRate: number): BandFilter {
  const decimator = createDecimator({
    factor: DECIMATION_FACTOR,
    blockSize: FRAME_SIZE,
    tapCount: LOW_PASS_TAP_COUNT,
    cutoffRatio: LOW_PASS_CUTOFF_RATIO,
  });
  const removeDc = createHighPass(DC_CUTOFF_HZ, sampleRate / DECIMATION_FACTOR);
  return (frame) => {
    const block = decimator.process(frame);
    removeDc(block, block);
    return block;
  };
}
