/** Added before taking a logarithm. It is -100 dBFS, so rounding errors never stand out as peaks. */
const MIN_POWER = 1e-10;

/** Local maxima of a power spectrum, in ascending frequency. Only `count` elements are valid. */
export interface Peaks {
  count: number;
  readonly frequencyHz: Float64Array;
  readonly power: Float64Array;
  /** Natural logarithm of the power at the local minimum below each peak. */
  readonly valleyLogPower: Float64Array;
}

export function createPeaks(capacity: number): Peaks {
  return {
    count: 0,
    frequencyHz: new Float64Array(capacity),
    power: new Float64Array(capacity),
    valleyLogPower: new Float64Array(capacity),
  };
}

/** Fills `peaks`. Each frequency is the vertex of a parabola through the log power of three bins. */
export function findPeaks(power: Float64Array, binWidthHz: number, peaks: Peaks): void {
  const { log } = Math;
  const lastBin = power.length - 1;
  let count = 0;
  let bin = 0;
  while (bin < lastBin) {
    while (bin < lastBin && power[bin + 1] <= power[bin]) bin++;
    const valleyPower = power[bin];
    while (bin < lastBin && power[bin + 1] > power[bin]) bin++;
    if (bin === lastBin) break;
    const peakPower = power[bin];
    const leftDrop = log((peakPower + MIN_POWER) / (power[bin - 1] + MIN_POWER));
    const rightDrop = log((peakPower + MIN_POWER) / (power[bin + 1] + MIN_POWER));
    const binOffset = leftDrop > 0 ? (0.5 * (leftDrop - rightDrop)) / (leftDrop + rightDrop) : 0;
    peaks.frequencyHz[count] = (bin + binOffset) * binWidthHz;
    peaks.power[count] = peakPower;
    peaks.valleyLogPower[count++] = log(valleyPower + MIN_POWER);
  }
  peaks.count = count;
}
