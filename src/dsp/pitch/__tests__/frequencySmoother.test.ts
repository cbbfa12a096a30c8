import { createFrequencySmoother } from '../frequencySmoother';

/** Smooths `frequenciesHz` after ten clear frames of 100 Hz, and returns the last result. */
function smoothAfter100Hz(frequenciesHz, deviation, noteHz = 100) {
  const { smoothFrequency } = createFrequencySmoother();
  for (let frame = 0; frame < 10; frame++)
    smoothFrequency({ frequencyHz: 100, variance: 1e-10 }, 100);
  return frequenciesHz
    .map((frequencyHz) => smoothFrequency({ frequencyHz, variance: deviation ** 2 }, noteHz))
    .at(-1);
}

describe('createFrequencySmoother', () => {
  it('follows a small change in a clear frame', () => {
    expect(smoothAfter100Hz([100.05], 1e-5)).toBeCloseTo(100.05, 3);
  });

  it('averages noisy frames', () => {
    expect(smoothAfter100Hz([100.3, 99.7, 100.3], 0.003)).toBeCloseTo(100, 1);
  });

  it('ignores a single outlier', () => {
    expect(smoothAfter100Hz([102], 0.001)).toBe(100);
  });

  it('follows a jump that lasts two frames', () => {
    expect(smoothAfter100Hz([102, 102], 0.001)).toBeCloseTo(102, 1);
  });

  it('starts again at another note', () => {
    expect(smoothAfter100Hz([150], 0.003, 150)).toBe(150);
  });
});
