import type { SpectrumStage } from '../spectrum/multiResolutionSpectrum';
import {
  interpolatePeakLevel,
  interpolatePeakOffset,
  isLocalMaximum,
} from '../spectrum/peakInterpolation';

/** The audible range, with room for the measurement error of a tone at either end. */
export const MIN_PEAK_HZ = 19.5;
const MAX_PEAK_HZ = 20_050;
const MIN_PEAK_LEVEL_DBFS = -94;
/** Half the width of the window's main lobe. */
const LOBE_BIN_COUNT = 4;
const FLANK_BIN_COUNT = 20;
/** Added to the noise floor where the lower flank reaches 0 Hz and has few bins to estimate rumble. */
const RUMBLE_MARGIN_DB = 6;

export interface SpectralPeak {
  frequencyHz: number;
  /** Relative to a full-scale sine. */
  levelDbfs: number;
}

/** Returns the peaks that exceed the noise floor by `minProminenceDb`, in ascending frequency. */
export type FindSpectralPeaks = (minProminenceDb: number) => SpectralPeak[];

/** Element n of `sums` becomes the sum of the first n levels. */
function accumulateLevels(levelsDb: Float64Array, sums: Float64Array): void {
  for (let bin = 0, binCount = levelsDb.length, sum = 0; bin < binCount; bin++) {
    sums[bin + 1] = sum += levelsDb[bin];
  }
}

/** Mean level of the louder flank of `bin`, so that the edge of a band of noise is not a peak. */
function estimateNoiseFloor(sums: Float64Array, binCount: number, bin: number): number {
  const lowerEnd = bin - LOBE_BIN_COUNT + 1;
  const lowerStart = Math.max(0, lowerEnd - FLANK_BIN_COUNT);
  const upperStart = bin + LOBE_BIN_COUNT;
  const upperEnd = Math.min(binCount, upperStart + FLANK_BIN_COUNT);
  const lowerDb = (sums[lowerEnd] - sums[lowerStart]) / (lowerEnd - lowerStart);
  const upperDb = (sums[upperEnd] - sums[upperStart]) / (upperEnd - upperStart);
  const missingShare = 1 - (lowerEnd - lowerStart) / FLANK_BIN_COUNT;
  return Math.max(lowerDb, upperDb) + missingShare * RUMBLE_MARGIN_DB;
}

export function createSpectralPeakFinder(stages: readonly SpectrumStage[]): FindSpectralPeaks {
  const sums = new Float64Array(1 + Math.max(...stages.map((stage) => stage.levelsDbfs.length)));

  return (minProminenceDb) => {
    const peaks: SpectralPeak[] = [];
    let stageMinHz = MIN_PEAK_HZ;
    for (const { levelsDbfs, binWidthHz, maxHz } of stages) {
      const binCount = levelsDbfs.length;
      // Stages overlap by a bin, so that a tone at the boundary is found, but only once.
      const minHz = Math.max(
        MIN_PEAK_HZ,
        (peaks[peaks.length - 1]?.frequencyHz ?? 0) + 2 * binWidthHz,
      );
      const firstBin = Math.max(LOBE_BIN_COUNT, Math.floor(stageMinHz / binWidthHz) - 1);
      const lastBin = Math.min(Math.ceil(maxHz / binWidthHz), binCount - LOBE_BIN_COUNT - 1);
      accumulateLevels(levelsDbfs, sums);
      for (let bin = firstBin; bin <= lastBin; bin++) {
        if (levelsDbfs[bin] < MIN_PEAK_LEVEL_DBFS || !isLocalMaximum(levelsDbfs, bin)) continue;
        if (levelsDbfs[bin] < estimateNoiseFloor(sums, binCount, bin) + minProminenceDb) continue;
        const offset = interpolatePeakOffset(levelsDbfs, bin);
        const frequencyHz = (bin + offset) * binWidthHz;
        if (frequencyHz < minHz || frequencyHz > MAX_PEAK_HZ) continue;
        peaks.push({ frequencyHz, levelDbfs: interpolatePeakLevel(levelsDbfs, bin, offset) });
      }
      stageMinHz = maxHz;
    }
    return peaks;
  };
}
