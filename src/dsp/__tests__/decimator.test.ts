import { generateSine, generateWhiteNoise, splitIntoFrames } from '@/testing/signals';

import { createDecimator } from '../decimator';
import { computeAcPower, convertPowerToDb } from '../level';

const signalOptions = { sampleRate: 48000, durationSeconds: 0.256, levelDbfs: 0 };

function decimate(signal, blockSize = 2048) {
  const decimator = createDecimator({ factor: 4, blockSize, tapCount: 32, cutoffRatio: 0.84 });
  return splitIntoFrames(signal, blockSize).flatMap((block) => [...decimator.process(block)]);
}

function measureGainDb(frequencyHz) {
  const output = decimate(generateSine({ ...signalOptions, frequencyHz }));
  return convertPowerToDb(computeAcPower(Float64Array.from(output.slice(8))));
}

describe('createDecimator', () => {
  it('passes low frequencies unchanged', () => {
    expect(measureGainDb(1000)).toBeCloseTo(0, 1);
  });

  it('attenuates frequencies that would alias by 40 dB', () => {
    expect(measureGainDb(9000)).toBeLessThan(-40);
  });

  it('gives the same output for any block size', () => {
    const noise = generateWhiteNoise(signalOptions);
    expect(decimate(noise, 64)).toEqual(decimate(noise, 2048));
  });
});
