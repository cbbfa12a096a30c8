/** Filters `input` into `output`, which may be the same array. */
export type HighPass = (input: Float64Array, output: Float64Array) => void;

/** Creates a streaming first-order high-pass filter. `cutoffHz` must be far below `sampleRate`. */
export function createHighPass(cutoffHz: number, sampleRate: number): HighPass {
  let savedLowPass = 0;
  return (input, output) => {
    const gain = (2 * Math.PI * cutoffHz) / sampleRate;
    const sampleCount = input.length;
    let lowPass = savedLowPass;
    for (let index = 0; index < sampleCount; index++) {
      const highPass = input[index] - lowPass;
      lowPass += gain * highPass;
      output[index] = highPass;
    }
    savedLowPass = lowPass;
  };
}
