import {
  concatenateSignals,
  generatePartials,
  generateSine,
  splitIntoFrames,
} from '@/testing/signals';

import { convertHzToPosition } from '../../spectrum/logAxis';
import { createColorMap } from '../colorMap';
import { createWaterfall, WATERFALL_COLUMN_COUNT, WATERFALL_ROW_COUNT } from '../waterfall';

const sampleRate = 48000;
/** -20 dB relative to a full-scale sine. */
const options = { sampleRate, durationSeconds: 0.8, levelDbfs: -23.01 };

function createFilledWaterfall(signal) {
  const waterfall = createWaterfall({ sampleRate, colors: ['#000000', '#ffffff'] });
  splitIntoFrames(signal).forEach(waterfall.processFrame);
  return waterfall;
}

/** Converts the gray pixels of a row back to levels. */
function readRowLevels({ pixels }, row = 0) {
  return Array.from(
    { length: WATERFALL_COLUMN_COUNT },
    (_, column) => pixels[4 * (row * WATERFALL_COLUMN_COUNT + column)] / 2.55 - 100,
  );
}

const getColumn = (frequencyHz) =>
  Math.floor(convertHzToPosition(frequencyHz) * WATERFALL_COLUMN_COUNT);
const drawSine = (frequencyHz) => createFilledWaterfall(generateSine({ ...options, frequencyHz }));

describe('createWaterfall', () => {
  it('draws a tone of any frequency in its column, within 1.5 dB of its level', () => {
    const errorsDb = Array.from({ length: 90 }, (_, index) => {
      const frequencyHz = 20.1 * 990 ** (index / 89);
      return Math.abs(readRowLevels(drawSine(frequencyHz))[getColumn(frequencyHz)] + 20);
    });
    expect(Math.max(...errorsDb)).toBeLessThan(1.5);
  });

  it('draws a low tone as a smooth line, without repeated columns', () => {
    const flank = readRowLevels(drawSine(30)).slice(getColumn(26), getColumn(29));
    expect(flank.slice(1).every((levelDbfs, index) => levelDbfs > flank[index])).toBe(true);
  });

  it('draws 50 Hz and 60 Hz as separate lines', () => {
    const partials = [{ frequencyHz: 50 }, { frequencyHz: 60 }];
    const levels = readRowLevels(createFilledWaterfall(generatePartials({ ...options, partials })));
    expect(levels[getColumn(50)] - levels[getColumn(55)]).toBeGreaterThan(30);
  });

  it.each([690, 2600, 10200, 11900])('draws no alias of a tone at %i Hz', (frequencyHz) => {
    const levels = readRowLevels(drawSine(frequencyHz)).slice(0, getColumn(0.8 * frequencyHz));
    expect(Math.max(...levels)).toBe(-100);
  });

  it('moves each row down by one per frame', () => {
    const waterfall = drawSine(1000);
    const newestRow = readRowLevels(waterfall);
    splitIntoFrames(new Float32Array(3 * 2048)).forEach(waterfall.processFrame);
    expect(readRowLevels(waterfall, 3)).toEqual(newestRow);
  });

  it('ignores a frame with NaN', () => {
    const waterfall = drawSine(1000);
    const newestRow = readRowLevels(waterfall);
    waterfall.processFrame(new Float32Array(2048).fill(NaN));
    expect(readRowLevels(waterfall)).toEqual(newestRow);
  });

  it('has no loudest cell in silence', () => {
    expect(createFilledWaterfall(new Float32Array(sampleRate)).findLoudestCell()).toBeNull();
  });

  it.each([60, 440, 15000])('snaps the cursor to a nearby line at %i Hz', (frequencyHz) => {
    const cell = drawSine(frequencyHz).findCellNear(convertHzToPosition(frequencyHz) + 0.01, 0);
    expect(cell.frequencyHz).toBeCloseTo(frequencyHz, 0);
    expect(Math.abs(cell.levelDbfs + 20)).toBeLessThan(1);
  });

  it('reads an older row under the cursor', () => {
    const tones = [3000, 3200].map((frequencyHz) => generateSine({ ...options, frequencyHz }));
    const waterfall = createFilledWaterfall(concatenateSignals(...tones));
    const cell = waterfall.findCellNear(convertHzToPosition(3100), 28 / WATERFALL_ROW_COUNT);
    expect(cell.frequencyHz).toBeCloseTo(3000, 0);
  });

  it('reads the touched frequency where nothing is drawn', () => {
    const cell = drawSine(100).findCellNear(convertHzToPosition(5000), 1);
    expect(Math.abs(cell.frequencyHz / 5000 - 1)).toBeLessThan(0.007);
    expect(cell.levelDbfs).toBe(-100);
  });
});

describe('createColorMap', () => {
  it.each([
    [-200, [0, 0, 0, 255]],
    [-75, [128, 0, 0, 255]],
    [6, [255, 255, 0, 255]],
  ])('maps %i dBFS to RGBA %j', (levelDbfs, expectedBytes) => {
    const pixel = createColorMap(['#000000', '#ff0000', '#ffff00'])(levelDbfs);
    expect([...new Uint8Array(Uint32Array.of(pixel).buffer)]).toEqual(expectedBytes);
  });
});
