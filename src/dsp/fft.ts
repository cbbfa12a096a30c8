import FFT from 'fft.js';

export interface RealFft {
  readonly size: number;
  /** Allocates an output buffer for `transform`. */
  createSpectrum(): Float64Array;
  /**
   * Transforms `size` real samples without scaling. For each bin from 0 to `size / 2`, the real part
   * is written to `spectrum[2 * bin]` and the imaginary part to `spectrum[2 * bin + 1]`. The rest of
   * `spectrum` is scratch space.
   */
  transform(samples: Float32Array | Float64Array, spectrum: Float64Array): void;
}

/** Creates a real-input FFT. `size` must be a power of two. */
export function createRealFft(size: number): RealFft {
  const fft = new FFT(size);
  return {
    size,
    // Hermes reads and writes typed arrays about 20% faster than the plain arrays of fft.js.
    createSpectrum: () => new Float64Array(2 * size),
    transform: (samples, spectrum) => fft.realTransform(spectrum, samples),
  };
}

/** Writes the squared magnitude of the first `power.length` bins of `spectrum` to `power`. */
export function computePowerSpectrum(spectrum: Float64Array, power: Float64Array): void {
  const binCount = power.length;
  for (let bin = 0, index = 0; bin < binCount; bin++) {
    const real = spectrum[index++];
    const imaginary = spectrum[index++];
    power[bin] = real * real + imaginary * imaginary;
  }
}
