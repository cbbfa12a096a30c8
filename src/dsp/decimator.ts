import { createHannWindow } from './window';

export interface DecimatorOptions {
  /** Input samples per output sample. */
  factor: number;
  /** Length of every input block; a multiple of `factor`. */
  blockSize: number;
  /** Length of the low-pass filter; even. The transition band is about `3 / tapCount` of the input rate. */
  tapCount: number;
  /** The filter's -6 dB point as a fraction of the output Nyquist frequency. */
  cutoffRatio: number;
}

export interface Decimator {
  /** Returns `blockSize / factor` samples, in a buffer that the next call overwrites. */
  process(block: Float32Array): Float64Array;
}

/** Hann-windowed sinc with unity gain at DC. `cutoff` is in cycles per sample. */
function designLowPass(tapCount: number, cutoff: number): Float64Array {
  const taps = createHannWindow(tapCount).map((weight, index) => {
    const offset = index - (tapCount - 1) / 2;
    return (weight * Math.sin(2 * Math.PI * cutoff * offset)) / offset;
  });
  const gain = taps.reduce((sum, tap) => sum + tap, 0);
  return taps.map((tap) => tap / gain);
}

/** Creates a streaming linear-phase low-pass filter that keeps every `factor`-th sample. */
export function createDecimator(options: DecimatorOptions): Decimator {
  const { factor, blockSize, tapCount, cutoffRatio } = options;
  const taps = designLowPass(tapCount, cutoffRatio / (2 * factor));
  const overlapCount = tapCount - factor;
  const input = new Float32Array(overlapCount + blockSize);
  const output = new Float64Array(blockSize / factor);
  return {
    process(block) {
      input.copyWithin(0, blockSize);
      input.set(block, overlapCount);
      filterAndDownsample(input, taps, factor, output);
      return output;
    },
  };
}

/** `taps` is symmetric, so each multiplication serves two input samples. */
function filterAndDownsample(
  input: Float32Array,
  taps: Float64Array,
  factor: number,
  output: Float64Array,
): void {
  const outputCount = output.length;
  const lastTap = taps.length - 1;
  for (let index = 0, start = 0; index < outputCount; index++, start += factor) {
    let sum = 0;
    for (let tap = 0, left = start, right = start + lastTap; left < right;) {
      sum += taps[tap++] * (input[left++] + input[right--]);
    }
    output[index] = sum;
  }
}
