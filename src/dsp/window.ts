const HANN_COEFFICIENTS = [0.5, -0.5];
const BLACKMAN_HARRIS_COEFFICIENTS = [0.35875, -0.48829, 0.14128, -0.01168];

/** Sum of cosines, symmetric about the index `(length - 1) / 2`. */
function createCosineWindow(length: number, coefficients: number[]): Float64Array {
  return new Float64Array(length).map((_, index) => {
    const phase = (2 * Math.PI * (index + 0.5)) / length;
    return coefficients.reduce((sum, value, order) => sum + value * Math.cos(order * phase), 0);
  });
}

/** Main lobe ±2 bins wide; side lobes start at -31 dB and fall 18 dB per octave. */
export function createHannWindow(length: number): Float64Array {
  return createCosineWindow(length, HANN_COEFFICIENTS);
}

/** Main lobe ±4 bins wide; side lobes below -92 dB. */
export function createBlackmanHarrisWindow(length: number): Float64Array {
  return createCosineWindow(length, BLACKMAN_HARRIS_COEFFICIENTS);
}

/** Writes `samples * window` to the first `window.length` elements of `output`. */
export function applyWindow(
  samples: Float32Array | Float64Array,
  window: Float64Array,
  output: Float64Array,
): void {
  const length = window.length;
  for (let index = 0; index < length; index++) output[index] = samples[index] * window[index];
}
