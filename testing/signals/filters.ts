export interface FilterOptions {
  sampleRate: number;
  cutoffHz: number;
  /** Butterworth order; even. Defaults to 4. */
  order?: number;
}

type FilterType = 'highPass' | 'lowPass';

const PHONE_MICROPHONE_CUTOFF_HZ = 100;

/** Cascade of state-variable sections, which stay accurate when `cutoffHz` is far below `sampleRate`. */
function applyButterworth(
  signal: Float32Array,
  type: FilterType,
  { sampleRate, cutoffHz, order = 4 }: FilterOptions,
): Float32Array {
  const output = signal.slice();
  const gain = Math.tan((Math.PI * cutoffHz) / sampleRate);
  for (let section = 0; section < order / 2; section++) {
    const feedback = gain + 2 * Math.sin((Math.PI * (2 * section + 1)) / (2 * order));
    let bandState = 0;
    let lowState = 0;
    for (let index = 0; index < output.length; index++) {
      const high = (output[index] - feedback * bandState - lowState) / (1 + feedback * gain);
      const band = gain * high + bandState;
      const low = gain * band + lowState;
      bandState = band + gain * high;
      lowState = low + gain * band;
      output[index] = type === 'highPass' ? high : low;
    }
  }
  return output;
}

function applyHighPass(signal: Float32Array, options: FilterOptions): Float32Array {
  return applyButterworth(signal, 'highPass', options);
}

export function applyLowPass(signal: Float32Array, options: FilterOptions): Float32Array {
  return applyButterworth(signal, 'lowPass', options);
}

/** Models a phone's input as a fourth-order high-pass at 100 Hz. */
export function applyPhoneMicrophone(signal: Float32Array, sampleRate: number): Float32Array {
  return applyHighPass(signal, { sampleRate, cutoffHz: PHONE_MICROPHONE_CUTOFF_HZ });
}
