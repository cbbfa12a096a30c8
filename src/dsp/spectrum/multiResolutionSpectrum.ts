import { createDecimator } from '../decimator';
import { FRAME_SIZE } from '../frame';
import { convertDbToPower, MIN_LEVEL_DB } from '../level';
import { createBlackmanHarrisWindow } from '../window';

import { createShortTimeSpectrum } from './shortTimeSpectrum';

const DECIMATION_FACTOR = 4;
/** With the two ratios below, keeps aliases 90 dB down and the passband within 0.05 dB. */
const LOW_PASS_TAP_COUNT = 96;
const LOW_PASS_CUTOFF_RATIO = 0.6;
/** Highest frequency of a decimated stage, as a fraction of its sample rate. */
const PASSBAND_RATIO = 1 / 6;
/** Bins kept above `maxHz`, so that a peak at the limit has neighbors. */
const MARGIN_BIN_COUNT = 32;
const MIN_POWER = convertDbToPower(MIN_LEVEL_DB);

/** The spectrum up to `maxHz` at one resolution. */
export interface SpectrumStage {
  readonly binWidthHz: number;
  readonly maxHz: number;
  readonly windowFrameCount: number;
  /** Level per bin, relative to a full-scale sine. */
  readonly levelsDbfs: Float64Array;
}

export interface MultiResolutionSpectrum {
  /** In ascending `maxHz`. Each stage has half the window duration of the one before it. */
  readonly stages: readonly SpectrumStage[];
  /** `frame` must pass `isValidFrame`. */
  appendFrame(frame: Float32Array): void;
}

interface StageProcessor extends SpectrumStage {
  /** Takes the previous stage's block and returns this stage's, in a reused buffer. */
  append(input: Float32Array): Float32Array;
}

function convertToLevels(power: Float64Array, levelsDbfs: Float64Array): void {
  const { log10 } = Math;
  for (let bin = 0, binCount = power.length; bin < binCount; bin++) {
    levelsDbfs[bin] = 10 * log10(power[bin] + MIN_POWER);
  }
}

function createDownsampler(blockSize: number): StageProcessor['append'] {
  const decimator = createDecimator({
    factor: DECIMATION_FACTOR,
    blockSize: blockSize * DECIMATION_FACTOR,
    tapCount: LOW_PASS_TAP_COUNT,
    cutoffRatio: LOW_PASS_CUTOFF_RATIO,
  });
  const block = new Float32Array(blockSize);
  return (input) => {
    block.set(decimator.process(input));
    return block;
  };
}

/** `depth` is the number of decimations before the stage. */
function createStage(sampleRate: number, depth: number): StageProcessor {
  const stageRate = sampleRate / DECIMATION_FACTOR ** depth;
  const blockSize = FRAME_SIZE / DECIMATION_FACTOR ** depth;
  const windowFrameCount = 2 ** (depth + 1);
  const windowSize = windowFrameCount * blockSize;
  const binWidthHz = stageRate / windowSize;
  const maxHz = stageRate * (depth === 0 ? 0.5 : PASSBAND_RATIO);
  const binCount = Math.min(windowSize / 2, Math.ceil(maxHz / binWidthHz) + MARGIN_BIN_COUNT);
  const downsample = depth === 0 ? null : createDownsampler(blockSize);
  const spectrum = createShortTimeSpectrum(createBlackmanHarrisWindow(windowSize), binCount);
  const levelsDbfs = new Float64Array(binCount).fill(MIN_LEVEL_DB);
  return {
    binWidthHz,
    maxHz,
    windowFrameCount,
    levelsDbfs,
    append(input) {
      const block = downsample ? downsample(input) : input;
      spectrum.append(block);
      convertToLevels(spectrum.power, levelsDbfs);
      return block;
    },
  };
}

/**
 * Creates a spectrum whose resolution rises toward low frequencies. At 48 kHz the bins are 11.7 Hz
 * wide above 2 kHz, and each further stage halves that for the range two octaves lower.
 */
export function createMultiResolutionSpectrum(
  sampleRate: number,
  stageCount: number,
): MultiResolutionSpectrum {
  const cascade = Array.from({ length: stageCount }, (_, depth) => createStage(sampleRate, depth));
  return {
    stages: [...cascade].reverse(),
    appendFrame(frame) {
      let block = frame;
      for (const stage of cascade) block = stage.append(block);
    },
  };
}
