/** Frames with a lower RMS level give no reading. */
export const SILENCE_THRESHOLD_DBFS = -60;

/** Lower bound of `convertPowerToDb`, so that silence has a finite level. */
export const MIN_LEVEL_DB = -200;

/**
 * Mean square of `samples` about their mean, so a DC offset adds nothing. Returns 0 for no samples,
 * and NaN if a sample is not finite.
 */
export function computeAcPower(samples: Float32Array | Float64Array): number {
  const sampleCount = samples.length;
  if (sampleCount === 0) return 0;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    sum += sample;
    squareSum += sample * sample;
  }
  return Math.max(0, squareSum / sampleCount - (sum / sampleCount) ** 2);
}

/** A power of 1 is 0 dB, so a full-scale sine has an RMS level of -3.01 dBFS. */
export function convertPowerToDb(power: number): number {
  return Math.max(MIN_LEVEL_DB, 10 * Math.log10(power));
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
