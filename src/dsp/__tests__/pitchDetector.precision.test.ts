import {
  computeCents,
  detectPitch,
  findMaxErrorCents,
  readFrames,
  selectReadingsFrom,
} from '@/testing/pitchReadings';
import { createRandom, generateHarmonicTone, generateSine } from '@/testing/signals';

import { FRAME_SIZE } from '../frame';
import { createPitchDetector } from '../pitchDetector';

describe.each([44100, 48000])('at %i Hz', (sampleRate) => {
  const options = { sampleRate, durationSeconds: 0.5 };
  const measureErrorCents = (signal, frequencyHz) =>
    findMaxErrorCents(selectReadingsFrom(detectPitch(signal, sampleRate), 0.25), frequencyHz);

  it.each([27.5, 30.87, 110, 440, 4186])(
    'reads a sine of %d Hz within 0.5 cents',
    (frequencyHz) => {
      const signal = generateSine({ ...options, frequencyHz });
      expect(measureErrorCents(signal, frequencyHz)).toBeLessThan(0.5);
    },
  );

  it('reads harmonic tones from B0 to C8 within 0.5 cents', () => {
    const getRandom = createRandom(sampleRate);
    for (let semitone = 0; semitone < 85; semitone += 3) {
      const frequencyHz = 30.87 * 2 ** ((semitone + getRandom()) / 12);
      const signal = generateHarmonicTone({ ...options, frequencyHz, seed: semitone });
      expect(measureErrorCents(signal, frequencyHz)).toBeLessThan(0.5);
    }
  });
});

describe('over time', () => {
  const sampleRate = 44100;

  it('stays within 1 cent on a tone held for three minutes', () => {
    // 62 cycles in 16 frames, so the loop has no discontinuity.
    const durationSeconds = (16 * FRAME_SIZE) / sampleRate;
    const frequencyHz = 62 / durationSeconds;
    const loop = generateHarmonicTone({ sampleRate, durationSeconds, frequencyHz });
    const detector = createPitchDetector({ sampleRate });

    const readings = Array.from({ length: Math.ceil(180 / durationSeconds) }, () =>
      readFrames(detector, loop, sampleRate),
    ).flat();

    expect(findMaxErrorCents(readings.slice(5), frequencyHz)).toBeLessThan(1);
  });

  it.each([41.2, 110, 440])('passes +5 cents with a glide from 0 to +8 at %d Hz', (frequencyHz) => {
    const getOffsetCents = (timeSeconds) => 4 * timeSeconds;
    const options = { sampleRate, durationSeconds: 2, frequencyHz, getOffsetCents };

    const readings = selectReadingsFrom(
      detectPitch(generateHarmonicTone(options), sampleRate),
      0.3,
    );

    const firstSharp = readings.find(
      (reading) => computeCents(reading.frequencyHz, frequencyHz) > 5,
    );
    expect(getOffsetCents(firstSharp.timeSeconds)).toBeGreaterThan(5);
    expect(getOffsetCents(firstSharp.timeSeconds)).toBeLessThan(6);
  });

  it('keeps the note through a vibrato of 35 cents', () => {
    const getOffsetCents = (timeSeconds) => 35 * Math.sin(2 * Math.PI * 5.5 * timeSeconds);
    const options = { sampleRate, durationSeconds: 2, frequencyHz: 440, getOffsetCents };

    const readings = detectPitch(generateHarmonicTone(options), sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 0.25), 440)).toBeLessThan(35);
  });
});
