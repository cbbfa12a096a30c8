import { createTestPartials } from '@/testing/createTestPartials';

import { createCandidateSearch } from '../candidateSearch';

const findBest = (frequenciesHz, weights) =>
  createCandidateSearch()(createTestPartials(frequenciesHz, { weights }));

describe('createCandidateSearch', () => {
  it('takes a lone partial as the fundamental', () => {
    expect(findBest([440])).toMatchObject({ frequencyHz: 440, dominance: 1 });
  });

  it('finds a missing fundamental', () => {
    expect(findBest([165, 220, 275]).frequencyHz).toBeCloseTo(55);
  });

  it('finds the note when the heaviest partial does not belong to it', () => {
    const frequenciesHz = [200, 230, 400, 600, 800, 1000, 1200, 1400, 1600, 1800, 2000];
    const weights = frequenciesHz.map((frequencyHz) => (frequencyHz === 230 ? 1.2 : 1));
    expect(findBest(frequenciesHz, weights).frequencyHz).toBeCloseTo(200, 0);
  });

  it('does not drop an octave for a faint stray partial', () => {
    expect(findBest([200, 300, 400], [1, 0.08, 0.5]).frequencyHz).toBeCloseTo(200);
  });

  it('has a small lead when the odd harmonics are faint', () => {
    expect(findBest([100, 200], [0.14, 1]).lead).toBeLessThan(0.05);
    expect(findBest([100, 200], [0.9, 1]).lead).toBeGreaterThan(0.4);
  });

  it('has no correlation without partials', () => {
    expect(findBest([]).correlation).toBe(0);
  });
});
