import { convertPositionToHz } from '../spectrum/logAxis';
import type { SpectrumStage } from '../spectrum/multiResolutionSpectrum';
import { interpolatePeakOffset, isLocalMaximum } from '../spectrum/peakInterpolation';

/** A stage fades into the next over this span below its limit, which hides the step in resolution. */
const CROSSFADE_OCTAVES = 0.75;

export interface ColumnSampler {
  /** Writes the level of each column, and the frequency of its peak or else of its center. */
  sampleRow(levelsDbfs: Float32Array, frequenciesHz: Float32Array): void;
}

/** The part of a stage that a column covers, in fractional bins. */
interface BinRange {
  stage: SpectrumStage;
  lowerBin: number;
  upperBin: number;
}

interface Column {
  centerHz: number;
  range: BinRange;
  nextRange: BinRange | null;
  nextWeight: number;
}

function createColumn(stages: readonly SpectrumStage[], index: number, count: number): Column {
  const [lowerHz, centerHz, upperHz] = [0, 0.5, 1].map((offset) =>
    convertPositionToHz((index + offset) / count),
  );
  const [range, nextRange = null] = stages
    .filter(({ maxHz }) => maxHz >= upperHz)
    .map((stage) => ({
      stage,
      lowerBin: lowerHz / stage.binWidthHz,
      upperBin: upperHz / stage.binWidthHz,
    }));
  const nextWeight = 1 - Math.log2(range.stage.maxHz / centerHz) / CROSSFADE_OCTAVES;
  return { centerHz, range, nextRange: nextWeight > 0 ? nextRange : null, nextWeight };
}

function findLoudestBin({ stage, lowerBin, upperBin }: BinRange): number {
  const { levelsDbfs } = stage;
  let loudestBin = Math.round(lowerBin);
  for (let bin = loudestBin + 1; bin < upperBin + 0.5; bin++) {
    if (levelsDbfs[bin] > levelsDbfs[loudestBin]) loudestBin = bin;
  }
  return loudestBin;
}

/** Takes the loudest bin of a wide column, so that no tone is lost, and interpolates a narrow one. */
function sampleLevel(range: BinRange): number {
  const { stage, lowerBin, upperBin } = range;
  const { levelsDbfs } = stage;
  if (upperBin - lowerBin >= 1) return levelsDbfs[findLoudestBin(range)];
  // A parabola follows the top of a main lobe, which a straight line between bins would cut off.
  const position = (lowerBin + upperBin) / 2;
  const bin = Math.floor(position);
  const fraction = position - bin;
  const before = levelsDbfs[bin - 1];
  const from = levelsDbfs[bin];
  const to = levelsDbfs[bin + 1];
  const after = levelsDbfs[bin + 2];
  const curvature = (before - from - to + after) / 2;
  return from + fraction * (to - from) - 0.5 * fraction * (1 - fraction) * curvature;
}

function sampleFrequency({ range, centerHz }: Column): number {
  const { levelsDbfs, binWidthHz } = range.stage;
  const bin = findLoudestBin(range);
  if (!isLocalMaximum(levelsDbfs, bin)) return centerHz;
  return (bin + interpolatePeakOffset(levelsDbfs, bin)) * binWidthHz;
}

/** Maps `stages` to `columnCount` columns on a log axis from 20 Hz to 20 kHz. */
export function createColumnSampler(
  stages: readonly SpectrumStage[],
  columnCount: number,
): ColumnSampler {
  const columns = Array.from({ length: columnCount }, (_, index) =>
    createColumn(stages, index, columnCount),
  );
  return {
    sampleRow(levelsDbfs, frequenciesHz) {
      for (let index = 0; index < columnCount; index++) {
        const column = columns[index];
        let levelDbfs = sampleLevel(column.range);
        if (column.nextRange) {
          levelDbfs += column.nextWeight * (sampleLevel(column.nextRange) - levelDbfs);
        }
        levelsDbfs[index] = levelDbfs;
        frequenciesHz[index] = sampleFrequency(column);
      }
    },
  };
}
