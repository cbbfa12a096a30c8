import { MIN_LEVEL_DB } from '../level';
import { convertPositionToHz } from '../spectrum/logAxis';
import { createMultiResolutionSpectrum } from '../spectrum/multiResolutionSpectrum';
import { isValidFrame } from '../spectrum/shortTimeSpectrum';

import { createColorMap, MIN_WATERFALL_DBFS } from './colorMap';
import { createColumnSampler } from './columnSampler';

/** Fewer than the physical pixels across any phone, so drawing never drops a column. */
export const WATERFALL_COLUMN_COUNT = 512;
/** One row per frame: 19.2 s at 48 kHz. */
export const WATERFALL_ROW_COUNT = 450;
const STAGE_COUNT = 4;
/** The cursor moves to a line within this distance, about half a fingertip. */
const SNAP_COLUMN_COUNT = 12;

export interface WaterfallCell {
  frequencyHz: number;
  /** Relative to a full-scale sine. */
  levelDbfs: number;
}

export interface Waterfall {
  /** RGBA image with the newest row on top. Overwritten by `processFrame`. */
  readonly pixels: Uint8Array;
  /** Takes consecutive frames of `FRAME_SIZE` samples and ignores invalid ones. */
  processFrame(frame: Float32Array): void;
  /** The loudest cell of the newest row, or null if the whole row is below the color scale. */
  findLoudestCell(): WaterfallCell | null;
  /** The loudest cell near a point. `x` and `y` run from 0 to 1, from the top left corner. */
  findCellNear(x: number, y: number): WaterfallCell;
}

interface WaterfallOptions {
  sampleRate: number;
  /** The stops of the color scale; see `createColorMap`. */
  colors: readonly string[];
}

function createRow(): { levelsDbfs: Float32Array; frequenciesHz: Float32Array } {
  return {
    levelsDbfs: new Float32Array(WATERFALL_COLUMN_COUNT).fill(MIN_LEVEL_DB),
    frequenciesHz: new Float32Array(WATERFALL_COLUMN_COUNT),
  };
}

function convertToIndex(position: number, count: number): number {
  return Math.max(0, Math.min(count - 1, Math.floor(position * count)));
}

export function createWaterfall({ sampleRate, colors }: WaterfallOptions): Waterfall {
  const spectrum = createMultiResolutionSpectrum(sampleRate, STAGE_COUNT);
  const sampler = createColumnSampler(spectrum.stages, WATERFALL_COLUMN_COUNT);
  const getPixel = createColorMap(colors);
  const image = new Uint32Array(WATERFALL_COLUMN_COUNT * WATERFALL_ROW_COUNT);
  image.fill(getPixel(MIN_LEVEL_DB));
  const rows = Array.from({ length: WATERFALL_ROW_COUNT }, createRow);
  let newestRowIndex = 0;

  function findLoudestInRow(age: number, start: number, end: number): WaterfallCell | null {
    const { levelsDbfs, frequenciesHz } = rows[(newestRowIndex + age) % WATERFALL_ROW_COUNT];
    let loudestColumn = start;
    for (let column = start; column < end; column++) {
      if (levelsDbfs[column] > levelsDbfs[loudestColumn]) loudestColumn = column;
    }
    if (levelsDbfs[loudestColumn] <= MIN_WATERFALL_DBFS) return null;
    return { frequencyHz: frequenciesHz[loudestColumn], levelDbfs: levelsDbfs[loudestColumn] };
  }

  return {
    pixels: new Uint8Array(image.buffer),
    processFrame(frame) {
      if (!isValidFrame(frame)) return;
      spectrum.appendFrame(frame);
      newestRowIndex = (newestRowIndex + WATERFALL_ROW_COUNT - 1) % WATERFALL_ROW_COUNT;
      const { levelsDbfs, frequenciesHz } = rows[newestRowIndex];
      sampler.sampleRow(levelsDbfs, frequenciesHz);
      image.copyWithin(WATERFALL_COLUMN_COUNT, 0);
      for (let column = 0; column < WATERFALL_COLUMN_COUNT; column++) {
        image[column] = getPixel(levelsDbfs[column]);
      }
    },
    findLoudestCell: () => findLoudestInRow(0, 0, WATERFALL_COLUMN_COUNT),
    findCellNear(x, y) {
      const column = convertToIndex(x, WATERFALL_COLUMN_COUNT);
      const cell = findLoudestInRow(
        convertToIndex(y, WATERFALL_ROW_COUNT),
        Math.max(0, column - SNAP_COLUMN_COUNT),
        Math.min(WATERFALL_COLUMN_COUNT, column + SNAP_COLUMN_COUNT + 1),
      );
      const frequencyHz = convertPositionToHz((column + 0.5) / WATERFALL_COLUMN_COUNT);
      return cell ?? { frequencyHz, levelDbfs: MIN_WATERFALL_DBFS };
    },
  };
}
