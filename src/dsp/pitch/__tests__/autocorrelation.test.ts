import { createTestPartials } from '@/testing/createTestPartials';

import { correlatePartials, createCandidate } from '../autocorrelation';

function correlate(frequenciesHz, fundamentalHz) {
  const candidate = createCandidate();
  correlatePartials(createTestPartials(frequenciesHz), fundamentalHz, candidate);
  return candidate;
}

describe('correlatePartials', () => {
  it('is 1 when every partial is a harmonic', () => {
    expect(correlate([200, 300, 500], 100).correlation).toBeCloseTo(1);
  });

  it('counts a partial midway between harmonics against the candidate', () => {
    expect(correlate([200, 300], 200).correlation).toBeCloseTo(0);
  });

  it('counts a partial below the fundamental against the candidate', () => {
    expect(correlate([20], 200).correlation).toBeLessThan(0);
  });

  it('follows the partials of a stiff string', () => {
    const harmonics = Array.from({ length: 16 }, (_, index) => index + 1);
    const stretchedHz = harmonics.map(
      (number) => 100 * number * Math.sqrt(1 + 0.0004 * number ** 2),
    );
    expect(correlate(stretchedHz, 100).correlation).toBeGreaterThan(0.7);
  });

  it('sums the prominence of the harmonics alone', () => {
    expect(correlate([100, 150, 200], 100).prominence).toBe(20_000);
  });
});
