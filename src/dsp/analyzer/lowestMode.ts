import type { SpectralPeak } from './spectralPeaks';

// How far below the loudest peak a lower peak may be and still be the fundamental.
const HARMONIC_ALLOWANCE_DB = 24;
const BOWL_MODE_ALLOWANCE_DB = 14;
const UNRELATED_ALLOWANCE_DB = 3;
/** Added for the partial that is already displayed, which stays through the dips of a beat. */
const HYSTERESIS_DB = 18;

const MAX_HARMONIC = 3;
const MAX_HARMONIC_DEVIATION = 0.005;
/** Frequency of the second, third and fourth mode of a bowl or a bar, relative to the first. */
const BOWL_MODE_RATIOS = [
  { min: 2.35, max: 3.1 },
  { min: 4.4, max: 5.9 },
  { min: 7, max: 9.3 },
];

const SAME_PARTIAL_RATIO = 0.03;
/** At the null of a beat, a partial splits into two peaks about this far apart. */
const SAME_PARTIAL_HZ = 8;

export function isSamePartial(firstHz: number, secondHz: number): boolean {
  return Math.abs(firstHz - secondHz) < Math.max(SAME_PARTIAL_HZ, SAME_PARTIAL_RATIO * secondHz);
}

function getAllowanceDb(ratio: number): number {
  const harmonic = Math.round(ratio);
  if (harmonic <= MAX_HARMONIC && Math.abs(ratio / harmonic - 1) < MAX_HARMONIC_DEVIATION) {
    return HARMONIC_ALLOWANCE_DB;
  }
  const isBowlMode = BOWL_MODE_RATIOS.some(({ min, max }) => ratio > min && ratio < max);
  return isBowlMode ? BOWL_MODE_ALLOWANCE_DB : UNRELATED_ALLOWANCE_DB;
}

/**
 * Returns the fundamental of a sound without a harmonic series: the lowest of `peaks` that `loudest`
 * can be an overtone of, or else `loudest`. `previousHz` is the last reading.
 */
export function findLowestMode(
  peaks: readonly SpectralPeak[],
  loudest: SpectralPeak,
  previousHz: number | null,
): SpectralPeak {
  const lowest = peaks.find(({ frequencyHz, levelDbfs }) => {
    if (isSamePartial(frequencyHz, loudest.frequencyHz)) return false;
    const allowanceDb = getAllowanceDb(loudest.frequencyHz / frequencyHz);
    const isDisplayed = previousHz !== null && isSamePartial(frequencyHz, previousHz);
    const bonusDb = isDisplayed && allowanceDb === BOWL_MODE_ALLOWANCE_DB ? HYSTERESIS_DB : 0;
    return loudest.levelDbfs - levelDbfs < allowanceDb + bonusDb;
  });
  return lowest && lowest.frequencyHz < loudest.frequencyHz ? lowest : loudest;
}
