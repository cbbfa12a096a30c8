import type { SpectralPeak } from './spectralPeaks';

export const LOUDEST_PEAK_COUNT = 3;
const MIN_SEPARATION_OCTAVES = 1 / 3;
/** Peaks further below the loudest are distortion products and window leakage. */
const MAX_RANGE_DB = 60;

function areSeparated(first: SpectralPeak, second: SpectralPeak): boolean {
  return Math.abs(Math.log2(first.frequencyHz / second.frequencyHz)) >= MIN_SEPARATION_OCTAVES;
}

/** Returns up to three of `peaks` that are at least 1/3 octave apart, loudest first. */
export function selectLoudestPeaks(peaks: readonly SpectralPeak[]): SpectralPeak[] {
  const selected: SpectralPeak[] = [];
  while (selected.length < LOUDEST_PEAK_COUNT) {
    let loudest: SpectralPeak | null = null;
    let minLevelDbfs = selected.length === 0 ? -Infinity : selected[0].levelDbfs - MAX_RANGE_DB;
    for (const peak of peaks) {
      if (peak.levelDbfs > minLevelDbfs && selected.every((other) => areSeparated(peak, other))) {
        loudest = peak;
        minLevelDbfs = peak.levelDbfs;
      }
    }
    if (!loudest) break;
    selected.push(loudest);
  }
  return selected;
}
