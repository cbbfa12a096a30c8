import { generateSine } from '@/testing/signals';

import { BLOCK_SIZE } from '../bandFilter';
import { createOnsetDetector } from '../onsetDetector';

const sampleRate = 12000;

function createBlock(levelDbfs) {
  const durationSeconds = BLOCK_SIZE / sampleRate;
  return generateSine({ sampleRate, durationSeconds, frequencyHz: 750, levelDbfs });
}

function findOnsetIndexes(levelsDbfs) {
  const { detectOnset } = createOnsetDetector(sampleRate);
  return levelsDbfs.flatMap((levelDbfs, index) =>
    detectOnset(createBlock(levelDbfs)) ? [index] : [],
  );
}

describe('createOnsetDetector', () => {
  it.each([
    ['a steady level', [-30, -30, -30], [0]],
    ['a decay', [-35, -40, -45], [0]],
    ['a ripple of 3 dB', [-27, -30, -27, -30], [0]],
    ['a jump', [-20, -20, -20], [0, 4]],
    ['a rise of 2 dB per block', [-28, -26, -24, -22, -20], [0, 6]],
  ])('finds the onsets of four blocks at -30 dBFS and %s', (_, levelsDbfs, expectedIndexes) => {
    expect(findOnsetIndexes([-30, -30, -30, -30, ...levelsDbfs])).toEqual(expectedIndexes);
  });

  it('reports an onset after reset', () => {
    const detector = createOnsetDetector(sampleRate);
    detector.detectOnset(createBlock(-30));
    detector.reset();
    expect(detector.detectOnset(createBlock(-30))).toBe(true);
  });
});
