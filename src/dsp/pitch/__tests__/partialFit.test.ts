import { createTestPartials } from '@/testing/createTestPartials';

import { fitFirstPartial } from '../partialFit';

function fit(frequenciesHz, options) {
  const estimate = { frequencyHz: 0, variance: 0 };
  const measureFrequency = (partialHz) => partialHz;
  fitFirstPartial(createTestPartials(frequenciesHz, options), 100.5, measureFrequency, estimate);
  return estimate;
}

describe('fitFirstPartial', () => {
  it('finds the fundamental of exact harmonics', () => {
    expect(fit([100, 200, 300]).frequencyHz).toBeCloseTo(100, 6);
  });

  it('finds the missing first partial of a stiff string', () => {
    const stretchedHz = [2, 3, 4, 5, 6, 7, 8].map(
      (number) => 100 * number * (1 + 0.0002 * (number ** 2 - 1)),
    );
    expect(fit(stretchedHz).frequencyHz).toBeCloseTo(100, 1);
  });

  it('ignores a side lobe next to a partial', () => {
    expect(fit([100, 103, 200], { weights: [1, 0.02, 0.5] }).frequencyHz).toBeCloseTo(100, 6);
  });

  it('ignores a partial between harmonics', () => {
    expect(fit([100, 170, 200]).frequencyHz).toBeCloseTo(100, 6);
  });

  it('reports a variance in proportion to the noise', () => {
    const ratio =
      fit([100], { prominence: 100 }).variance / fit([100], { prominence: 1e4 }).variance;
    expect(ratio).toBeCloseTo(100);
  });

  it('reports an infinite variance when no partial belongs to the note', () => {
    expect(fit([150]).variance).toBe(Infinity);
  });
});
