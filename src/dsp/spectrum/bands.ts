import { convertDbToPower, convertPowerToDb } from '../level';

import { convertPositionToHz } from './logAxis';

export const BAND_COUNT = 12;

/** The `BAND_COUNT + 1` log-spaced limits from 20 Hz to 20 kHz. */
export const BAND_EDGES_HZ = Array.from({ length: BAND_COUNT + 1 }, (_, index) =>
  convertPositionToHz(index / BAND_COUNT),
);

export const BAND_CENTERS_HZ = Array.from({ length: BAND_COUNT }, (_, index) =>
  convertPositionToHz((index + 0.5) / BAND_COUNT),
);

/**
 * Sums `power` between two frequencies given in bins. A bin that a limit cuts counts in proportion;
 * the lowest bands are only one or two bins wide.
 */
export function integratePower(power: Float64Array, lowerBin: number, upperBin: number): number {
  const firstBin = Math.round(lowerBin);
  const lastBin = Math.round(upperBin);
  let sum = 0;
  for (let bin = firstBin; bin <= lastBin; bin++) sum += power[bin];
  const lowerExcess = power[firstBin] * (lowerBin - firstBin + 0.5);
  const upperExcess = power[lastBin] * (lastBin + 0.5 - upperBin);
  return Math.max(0, sum - lowerExcess - upperExcess);
}

/** Whole percentages that total 100, by the largest remainder method. All 0 if every value is 0. */
export function computePercentages(values: readonly number[]): number[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  if (total === 0) return values.map(() => 0);
  const shares = values.map((value) => (100 * value) / total);
  const percentages = shares.map(Math.floor);
  const missingCount = percentages.reduce((rest, percentage) => rest - percentage, 100);
  const indexesByRemainder = shares
    .map((_, index) => index)
    .sort((first, second) => (shares[second] % 1) - (shares[first] % 1));
  for (const index of indexesByRemainder.slice(0, missingCount)) percentages[index]++;
  return percentages;
}

export function findLoudestBand(bandsDb: readonly number[]): number {
  return bandsDb.indexOf(Math.max(...bandsDb));
}

/** The level of all bands together. A band at 0 dB is silent and adds nothing. */
export function computeTotalLevel(bandsDb: readonly number[]): number {
  const audibleBandsDb = bandsDb.filter((levelDb) => levelDb > 0);
  const power = audibleBandsDb.reduce((sum, levelDb) => sum + convertDbToPower(levelDb), 0);
  return Math.max(0, convertPowerToDb(power));
}
