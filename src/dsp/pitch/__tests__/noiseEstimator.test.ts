import { createNoiseEstimator } from '../noiseEstimator';
import { createPeaks } from '../peaks';

/** Twenty peaks of power 1, 30 Hz apart. */
function estimateNoisePower(firstHz, getValleyPower) {
  const peaks = createPeaks(20);
  peaks.count = 20;
  peaks.power.fill(1);
  for (let index = 0; index < 20; index++) {
    peaks.frequencyHz[index] = firstHz + 30 * index;
    peaks.valleyLogPower[index] = Math.log(getValleyPower(index));
  }
  const { noisePower, estimateNoise } = createNoiseEstimator(20);
  estimateNoise(peaks);
  return noisePower;
}

describe('createNoiseEstimator', () => {
  it('scales the level of the valleys', () => {
    expect(estimateNoisePower(100, () => 0.01)[10]).toBeCloseTo(0.05, 6);
  });

  it.each([
    ['lower', (index) => (index <= 10 ? 0.01 : 1e-8)],
    ['upper', (index) => (index <= 10 ? 1e-8 : 0.01)],
  ])('uses the %s side when it is the louder one', (_, getValleyPower) => {
    expect(estimateNoisePower(100, getValleyPower)[10]).toBeCloseTo(0.05, 6);
  });

  it('extends rumble upward at 24 dB per octave', () => {
    expect(estimateNoisePower(24, () => 1e-9)[1]).toBeCloseTo(1 / 256, 6);
  });
});
