import { generateSine, splitIntoFrames } from '@/testing/signals';

import { computeAcPower } from '../../level';
import { createBandFilter } from '../bandFilter';

function filterToLastBlock(signal) {
  return splitIntoFrames(signal).map(createBandFilter(44100)).at(-1);
}

describe('createBandFilter', () => {
  it('keeps the level of a note', () => {
    const sine = generateSine({ sampleRate: 44100, durationSeconds: 0.5, frequencyHz: 440 });
    expect(computeAcPower(filterToLastBlock(sine))).toBeCloseTo(0.01, 3);
  });

  it('removes a DC offset', () => {
    expect(filterToLastBlock(new Float32Array(22050).fill(0.5))[0]).toBeCloseTo(0, 4);
  });
});
