import {
  applyLowPass,
  applyPhoneMicrophone,
  concatenateSignals,
  generateHarmonicTone,
  generateMainsHum,
  generatePartials,
  generatePinkNoise,
  generatePluckedString,
  generateSine,
  generateWhiteNoise,
  mixSignals,
  splitIntoFrames,
} from '@/testing/signals';

import { createFrequencyAnalyzer } from '../../frequencyAnalyzer';

const SETTLING_FRAME_COUNT = 8;

describe.each([48000, 44100])('createFrequencyAnalyzer at %i Hz', (sampleRate) => {
  const options = { sampleRate, durationSeconds: 1 };

  function analyze(signal) {
    return splitIntoFrames(signal).map(createFrequencyAnalyzer({ sampleRate }).processFrame);
  }

  /** Largest error after settling; NaN if a frame has no reading. */
  function measureErrorHz(signal, expectedHz, settlingFrameCount = SETTLING_FRAME_COUNT) {
    const readings = analyze(signal).slice(settlingFrameCount);
    return Math.max(...readings.map((reading) => Math.abs(reading?.frequencyHz - expectedHz)));
  }

  function generateBowl(levelsDb) {
    const partials = [210, 580, 1090].map((frequencyHz, index) => ({
      frequencyHz,
      levelDb: levelsDb[index],
      decayDbPerSecond: 2 + index,
    }));
    return generatePartials({ ...options, partials });
  }

  function listPeakFrequencies(signal) {
    return analyze(signal)
      .at(-1)
      .peaks.map((peak) => Math.round(peak.frequencyHz));
  }

  describe('frequencyHz', () => {
    it.each([20, 23.4, 50, 60, 261.63, 459.4, 500, 999])(
      'reads a %f Hz sine within 0.2 Hz',
      (hz) => {
        expect(measureErrorHz(generateSine({ ...options, frequencyHz: hz }), hz)).toBeLessThan(0.2);
      },
    );

    it.each([1001, 1837.5, 2000, 4567, 12345, 20000])(
      'reads a %f Hz sine within 0.5 cents',
      (hz) => {
        const errorHz = measureErrorHz(generateSine({ ...options, frequencyHz: hz }), hz);
        expect(1200 * Math.log2(1 + errorHz / hz)).toBeLessThan(0.5);
      },
    );

    it.each([50, 60])('reads %i Hz hum in noise through a phone microphone within 0.2 Hz', (hz) => {
      const room = mixSignals(
        generateMainsHum({ ...options, frequencyHz: hz, levelDbfs: -35 }),
        generatePinkNoise({ ...options, levelDbfs: -55 }),
      );
      expect(measureErrorHz(applyPhoneMicrophone(room, sampleRate), hz)).toBeLessThan(0.2);
    });

    it('reads the hum that remains after a note', () => {
      const hum = generateMainsHum({
        sampleRate,
        durationSeconds: 4,
        frequencyHz: 50,
        levelDbfs: -45,
      });
      const note = generatePluckedString({ ...options, frequencyHz: 196 });
      const signal = applyPhoneMicrophone(mixSignals(hum, note), sampleRate);
      expect(measureErrorHz(signal, 50, 60)).toBeLessThan(0.2);
    });

    it.each([
      ['first', [0, -6, -12]],
      ['second', [-8, 0, -10]],
      ['third', [-8, -4, 0]],
    ])('reads the lowest mode of a bowl whose %s mode is loudest', (_, levelsDb) => {
      expect(measureErrorHz(generateBowl(levelsDb), 210)).toBeLessThan(0.2);
    });

    it('stays between the two frequencies of a beating mode', () => {
      const partials = [
        { frequencyHz: 210 },
        { frequencyHz: 211.5, levelDb: -2 },
        { frequencyHz: 580 },
      ];
      const signal = generatePartials({ sampleRate, durationSeconds: 4, partials });
      expect(measureErrorHz(signal, 210.75, 24)).toBeLessThan(0.75);
    });

    it.each([
      ['the second harmonic is loudest', [-12, 0, -6, -10, -14]],
      ['the fundamental is missing', [-200, 0, -3, -6, -9]],
      ['it has only two partials', [-12, 0]],
    ])('reads the fundamental of a guitar note when %s', (_, partialLevelsDb) => {
      const note = generatePluckedString({ ...options, frequencyHz: 82.41, partialLevelsDb });
      expect(measureErrorHz(note, 82.41)).toBeLessThan(0.2);
    });

    it.each([22, 5000])('reads a harmonic tone at %i Hz, outside the range of the tuner', (hz) => {
      const tone = generateHarmonicTone({
        ...options,
        frequencyHz: hz,
        partialLevelsDb: [-6, 0, -3],
      });
      expect(measureErrorHz(tone, hz)).toBeLessThan(0.2);
    });

    it.each([301, 8000])('reads a %i Hz tone and not the hum behind it', (hz) => {
      const hum = generateMainsHum({ ...options, frequencyHz: 60, levelDbfs: -40 });
      const signal = mixSignals(generateSine({ ...options, frequencyHz: hz }), hum);
      expect(measureErrorHz(signal, hz)).toBeLessThan(0.2);
    });

    it('keeps the pitch of a note whose other harmonics have died away', () => {
      const partials = [1, 2, 3, 4].map((harmonic) => ({
        frequencyHz: 110 * harmonic,
        decayDbPerSecond: [2, 3].includes(harmonic) ? 0 : 60,
      }));
      const signal = generatePartials({ sampleRate, durationSeconds: 2, partials });
      expect(measureErrorHz(signal, 110)).toBeLessThan(0.2);
    });

    it('shows no wrong value while a bowl is struck in a noisy room', () => {
      const strike = generateWhiteNoise({ sampleRate, durationSeconds: 0.03, levelDbfs: -12 });
      const signal = mixSignals(
        generatePinkNoise({ sampleRate, durationSeconds: 2, levelDbfs: -50 }),
        concatenateSignals(
          new Float32Array(sampleRate),
          mixSignals(strike, generateBowl([-6, 0, -6])),
        ),
      );
      const readings = analyze(signal).filter(Boolean);
      expect(new Set(readings.map(({ frequencyHz }) => Math.round(frequencyHz)))).toEqual(
        new Set([210]),
      );
    });

    it('follows a step of a semitone within half a second', () => {
      const signal = concatenateSignals(
        generateSine({ ...options, frequencyHz: 440 }),
        generateSine({ ...options, frequencyHz: 466.16 }),
      );
      expect(measureErrorHz(signal, 466.16, 35)).toBeLessThan(0.2);
    });
  });

  describe('peaks', () => {
    it('lists the three modes of a bowl, loudest first', () => {
      expect(listPeakFrequencies(generateBowl([-8, 0, -12]))).toEqual([580, 210, 1090]);
    });

    it.each([20, 500, 1234.5, 2000, 19000])('lists one peak for a %f Hz sine', (frequencyHz) => {
      const readings = analyze(generateSine({ ...options, frequencyHz, levelDbfs: -3.01 }));
      expect(readings.at(-1).peaks).toEqual([
        { frequencyHz: expect.closeTo(frequencyHz, 0), levelDbfs: expect.closeTo(0, 0) },
      ]);
    });

    it('omits a peak within 1/3 octave of a louder one', () => {
      const partials = [1000, 1200, 1270].map((frequencyHz, index) => ({
        frequencyHz,
        levelDb: -6 * index,
      }));
      expect(listPeakFrequencies(generatePartials({ ...options, partials }))).toEqual([1000, 1270]);
    });

    it('finds the three highest peaks of noise on request', () => {
      const analyzer = createFrequencyAnalyzer({ sampleRate });
      splitIntoFrames(generatePinkNoise(options)).forEach(analyzer.processFrame);
      expect(analyzer.findNoisePeaks()).toHaveLength(3);
    });
  });

  it('rejects a frame that is too long', () => {
    const { processFrame } = createFrequencyAnalyzer({ sampleRate });
    expect(() => processFrame(new Float32Array(4096))).toThrow(RangeError);
  });

  describe('no reading', () => {
    const long = { sampleRate, durationSeconds: 5 };

    it.each([
      ['silence', () => new Float32Array(sampleRate)],
      [
        'a tone below -60 dBFS',
        () => generateSine({ ...options, frequencyHz: 440, levelDbfs: -62 }),
      ],
      ['white noise', () => generateWhiteNoise(long)],
      ['pink noise', () => generatePinkNoise(long)],
      ['rumble', () => applyLowPass(generateWhiteNoise(long), { sampleRate, cutoffHz: 80 })],
    ])('returns null for %s', (_, generateSignal) => {
      expect(analyze(generateSignal()).filter(Boolean)).toEqual([]);
    });

    it.each([
      ['an empty frame', new Float32Array(0)],
      ['a short frame', new Float32Array(1000).fill(0.5)],
      ['NaN', new Float32Array(2048).fill(NaN)],
      ['Infinity', new Float32Array(2048).fill(Infinity)],
    ])('returns null for %s and then recovers', (_, invalidFrame) => {
      const { processFrame } = createFrequencyAnalyzer({ sampleRate });
      const frames = splitIntoFrames(generateSine({ ...options, frequencyHz: 440 }));
      frames.forEach(processFrame);
      expect(processFrame(invalidFrame)).toBeNull();
      expect(frames.map(processFrame).at(-1).frequencyHz).toBeCloseTo(440, 1);
    });
  });
});
