import {
  detectPitch,
  findMaxErrorCents,
  readFrames,
  selectPitchedReadings,
  selectReadingsFrom,
} from '@/testing/pitchReadings';
import { generateHarmonicTone, generateSine, splitIntoFrames } from '@/testing/signals';

import { FRAME_SIZE } from '../frame';
import { createPitchDetector } from '../pitchDetector';

const sampleRate = 44100;
const options = { sampleRate, durationSeconds: 0.6, frequencyHz: 110 };
const tone = generateHarmonicTone(options);

const measureErrorCents = (signal) =>
  findMaxErrorCents(selectReadingsFrom(detectPitch(signal, sampleRate), 0.25), 110);
const createCorruptFrame = (sample) => tone.slice(0, FRAME_SIZE).fill(sample, 100, 101);

describe.each([
  ['silence', new Float32Array(FRAME_SIZE)],
  ['DC', new Float32Array(FRAME_SIZE).fill(0.5)],
  ['a NaN', createCorruptFrame(NaN)],
  ['an infinite sample', createCorruptFrame(Infinity)],
  ['a huge sample', createCorruptFrame(1e30)],
  ['100 samples', tone.subarray(0, 100)],
  ['no samples', new Float32Array(0)],
])('a frame of %s', (_, badFrame) => {
  function createInterruptedDetector() {
    const detector = createPitchDetector({ sampleRate });
    readFrames(detector, tone, sampleRate);
    return { detector, reading: detector.processFrame(badFrame) };
  }

  it('gives no reading', () => {
    expect(createInterruptedDetector().reading).toBeNull();
  });

  it.each([110, 196])('lets the next frames read %d Hz', (frequencyHz) => {
    const { detector } = createInterruptedDetector();

    const readings = readFrames(
      detector,
      generateHarmonicTone({ ...options, frequencyHz }),
      sampleRate,
    );

    expect(findMaxErrorCents(selectPitchedReadings(readings), frequencyHz)).toBeLessThan(50);
    expect(findMaxErrorCents(selectReadingsFrom(readings, 0.25), frequencyHz)).toBeLessThan(1);
  });
});

describe('createPitchDetector', () => {
  it('reads a clipped tone', () => {
    const clipped = tone.map((sample) => Math.max(-1, Math.min(1, 50 * sample)));
    expect(measureErrorCents(clipped)).toBeLessThan(1);
  });

  it('reads a quiet tone on a large DC offset', () => {
    expect(measureErrorCents(tone.map((sample) => 0.5 + 0.1 * sample))).toBeLessThan(1);
  });

  it('reads a tone at -59 dBFS', () => {
    expect(measureErrorCents(generateSine({ ...options, levelDbfs: -59 }))).toBeLessThan(1);
  });

  it('returns null when RMS is below -60 dBFS', () => {
    const readings = detectPitch(generateSine({ ...options, levelDbfs: -61 }), sampleRate);
    expect(selectPitchedReadings(readings)).toEqual([]);
  });

  it.each([5000, 6700, 10000, 19000])('returns null for a sine of %i Hz', (frequencyHz) => {
    const signal = generateSine({ ...options, frequencyHz, levelDbfs: -6 });
    expect(selectPitchedReadings(detectPitch(signal, sampleRate))).toEqual([]);
  });

  it('reports the clarity and the level of the frame', () => {
    const { processFrame } = createPitchDetector({ sampleRate });
    const reading = splitIntoFrames(tone).map(processFrame).at(-1);
    expect(reading.clarity).toBeCloseTo(1, 1);
    expect(reading.levelDbfs).toBeCloseTo(-20, 0);
  });

  it('throws when the frame is too long', () => {
    const { processFrame } = createPitchDetector({ sampleRate });
    expect(() => processFrame(new Float32Array(4096))).toThrow('at most 2048, received 4096');
  });

  it.each([0, -1, NaN])('throws when sampleRate is %d', (invalidRate) => {
    expect(() => createPitchDetector({ sampleRate: invalidRate })).toThrow('sampleRate');
  });
});
