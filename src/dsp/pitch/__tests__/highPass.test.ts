import { generateSine } from '@/testing/signals';

import { computeAcPower, convertPowerToDb } from '../../level';
import { createHighPass } from '../highPass';

describe('createHighPass', () => {
  it.each([
    [2, -20],
    [20, -3],
    [1000, 0],
  ])('with a cutoff of 20 Hz changes %d Hz by %d dB', (frequencyHz, expectedDb) => {
    const sine = generateSine({ sampleRate: 12000, durationSeconds: 2, frequencyHz, levelDbfs: 0 });
    const samples = Float64Array.from(sine);

    createHighPass(20, 12000)(samples, samples);

    expect(convertPowerToDb(computeAcPower(samples.subarray(12000)))).toBeCloseTo(expectedDb, 0);
  });
});
