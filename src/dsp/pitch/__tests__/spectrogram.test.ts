import { generateSine, splitIntoFrames } from '@/testing/signals';

import { BLOCK_SIZE } from '../bandFilter';
import { createSpectrogram } from '../spectrogram';

function analyzeSine(frequencyHz) {
  const spectrogram = createSpectrogram(12000);
  const sine = generateSine({ sampleRate: 12000, durationSeconds: 0.25, frequencyHz });
  for (const block of splitIntoFrames(sine, BLOCK_SIZE)) spectrogram.appendBlock(block);
  return spectrogram;
}

describe('createSpectrogram', () => {
  it('puts the mean square of a sine in its bin', () => {
    const { power, binWidthHz } = analyzeSine(750);
    expect(power[750 / binWidthHz]).toBeCloseTo(0.01, 4);
  });

  it.each([435, 440, 446])('measures 440.37 Hz from a guess of %d Hz', (approximateHz) => {
    expect(analyzeSine(440.37).measureFrequency(approximateHz)).toBeCloseTo(440.37, 3);
  });

  it('holds no earlier sound after clear', () => {
    const spectrogram = analyzeSine(750);
    spectrogram.clear();
    spectrogram.appendBlock(new Float64Array(BLOCK_SIZE));
    expect(Math.max(...spectrogram.power)).toBe(0);
  });
});
