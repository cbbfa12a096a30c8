import { generateWhiteNoise } from '@/testing/signals';

import { computePowerSpectrum, createRealFft } from '../fft';

describe('createRealFft', () => {
  it.each([8, 64, 128])('matches the direct DFT at size %i', (size) => {
    const samples = generateWhiteNoise({ sampleRate: size, durationSeconds: 1 });
    const fft = createRealFft(size);
    const spectrum = fft.createSpectrum();

    fft.transform(samples, spectrum);

    for (let bin = 0; bin <= size / 2; bin++) {
      const sumWith = (basis) =>
        samples.reduce(
          (sum, sample, n) => sum + sample * basis((-2 * Math.PI * bin * n) / size),
          0,
        );
      expect(spectrum[2 * bin]).toBeCloseTo(sumWith(Math.cos), 9);
      expect(spectrum[2 * bin + 1]).toBeCloseTo(sumWith(Math.sin), 9);
    }
  });

  it('throws when size is not a power of two', () => {
    expect(() => createRealFft(1000)).toThrow('power of two');
  });
});

describe('computePowerSpectrum', () => {
  it('writes the squared magnitude of as many bins as power holds', () => {
    const power = new Float64Array(2);
    computePowerSpectrum(Float64Array.of(3, 4, 0, -2, 9, 9), power);
    expect([...power]).toEqual([25, 4]);
  });
});
