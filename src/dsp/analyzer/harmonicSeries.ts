import { convertDbToPower } from '../level';

import type { SpectralPeak } from './spectralPeaks';

/** Largest distance of a harmonic from its multiple, as a fraction of it; allows for vibrato. */
const MAX_RELATIVE_DEVIATION = 0.035;
/** The same limit as a fraction of the fundamental, which applies to the higher harmonics. */
const MAX_HARMONIC_DEVIATION = 0.2;
/** A bowl's modes are roughly 1:3:5, so a series of odd harmonics has to be this exact. */
const MAX_ODD_RELATIVE_DEVIATION = 0.004;
/** A longer gap between two harmonics ends the series. */
const MAX_HARMONIC_STEP = 6;
const MIN_STEP_COUNT = 2;
const MIN_POWER_SHARE = 0.6;
const MAX_RANGE_DB = 40;
/** A peak below the pitch and this close to the loudest is a lower mode of the same object. */
const LOWER_MODE_RANGE_DB = 12;
/** Other harmonics that are this much weaker than the loudest peak are hum behind a tone. */
const MIN_SUPPORT_RATIO = convertDbToPower(-15);
const MAX_UNSUPPORTED_HARMONIC = 2;

/** Returns which harmonic of `pitchHz` the frequency is, or null if it is none. */
export function findHarmonicNumber(frequencyHz: number, pitchHz: number): number | null {
  const harmonic = Math.round(frequencyHz / pitchHz);
  const maxDeviation = Math.min(MAX_HARMONIC_DEVIATION, MAX_RELATIVE_DEVIATION * harmonic);
  return Math.abs(frequencyHz / pitchHz - harmonic) <= maxDeviation ? harmonic : null;
}

/**
 * Whether most of the power of `peaks` lies in a run of harmonics of `pitchHz`. Any few partials,
 * such as a bowl's, are near multiples of some low frequency, but not near consecutive multiples.
 */
export function isHarmonicSeries(
  peaks: readonly SpectralPeak[],
  loudest: SpectralPeak,
  pitchHz: number,
): boolean {
  const loudestHarmonic = Math.round(loudest.frequencyHz / pitchHz);
  let supportPower = 0;
  let totalPower = 0;
  let seriesPower = 0;
  let stepCount = 0;
  let previousHarmonic = 0;
  for (const { frequencyHz, levelDbfs } of peaks) {
    if (levelDbfs < loudest.levelDbfs - MAX_RANGE_DB) continue;
    const power = convertDbToPower(levelDbfs);
    totalPower += power;
    const isBelowPitch = frequencyHz < pitchHz / 2;
    if (isBelowPitch && levelDbfs > loudest.levelDbfs - LOWER_MODE_RANGE_DB) return false;
    const harmonic = findHarmonicNumber(frequencyHz, pitchHz);
    if (harmonic === null || harmonic - previousHarmonic > MAX_HARMONIC_STEP) continue;
    const step = harmonic - previousHarmonic;
    const relativeDeviation = Math.abs(frequencyHz / (harmonic * pitchHz) - 1);
    seriesPower += power;
    if (harmonic % loudestHarmonic !== 0) supportPower += power;
    const isOddStep = step === 2 && relativeDeviation < MAX_ODD_RELATIVE_DEVIATION;
    if (previousHarmonic > 0 && (step === 1 || isOddStep)) stepCount++;
    previousHarmonic = harmonic;
  }
  const isSupported =
    loudestHarmonic <= MAX_UNSUPPORTED_HARMONIC ||
    supportPower >= MIN_SUPPORT_RATIO * convertDbToPower(loudest.levelDbfs);
  return isSupported && stepCount >= MIN_STEP_COUNT && seriesPower >= MIN_POWER_SHARE * totalPower;
}

/** The subharmonic of `first` that is nearest to the spacing of the two peaks. */
export function estimatePitchFromSpacing(first: SpectralPeak, second: SpectralPeak): number {
  const spacingHz = Math.abs(first.frequencyHz - second.frequencyHz);
  return first.frequencyHz / Math.max(1, Math.round(first.frequencyHz / spacingHz));
}
