import {
  detectPitch,
  findMaxErrorCents,
  selectPitchedReadings,
  selectReadingsFrom,
} from '@/testing/pitchReadings';
import {
  applyPhoneMicrophone,
  concatenateSignals,
  createRolloffLevels,
  generateHarmonicTone,
  generatePluckedString,
  generateSilence,
  mixSignals,
} from '@/testing/signals';

const sampleRate = 44100;
const STRINGS = Object.entries({ B0: 30.87, E1: 41.2, A1: 55, E2: 82.41, G3: 196, E4: 329.63 });

function pluckString(options) {
  return generatePluckedString({ sampleRate, durationSeconds: 1, ...options });
}

describe.each(STRINGS)('the string %s', (_, frequencyHz) => {
  it.each([2, 3, 4])('keeps its octave when harmonic %i is 12 dB above the first', (harmonic) => {
    const partialLevelsDb = createRolloffLevels(8);
    partialLevelsDb[harmonic - 1] = 12;

    const readings = detectPitch(pluckString({ frequencyHz, partialLevelsDb }), sampleRate);

    expect(findMaxErrorCents(selectPitchedReadings(readings), frequencyHz)).toBeLessThan(50);
    expect(findMaxErrorCents(selectReadingsFrom(readings, 0.25), frequencyHz)).toBeLessThan(2);
  });

  it.each([0.0001, 0.0004])('reads its first partial at inharmonicity %d', (inharmonicity) => {
    const partialLevelsDb = createRolloffLevels(24, 3);
    const signal = pluckString({ frequencyHz, inharmonicity, partialLevelsDb });

    const readings = detectPitch(applyPhoneMicrophone(signal, sampleRate), sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 0.25), frequencyHz)).toBeLessThan(3);
  });
});

describe.each(STRINGS.slice(0, 2))('the bass string %s', (_, frequencyHz) => {
  it.each([
    ['20 dB down', -26],
    ['missing', -Infinity],
  ])('reads within 2 cents after 0.5 s with the fundamental %s', (_, levelDb) => {
    const partialLevelsDb = createRolloffLevels(10);
    partialLevelsDb[0] = levelDb;

    const readings = detectPitch(pluckString({ frequencyHz, partialLevelsDb }), sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 0.45), frequencyHz)).toBeLessThan(2);
  });
});

describe('a change of note', () => {
  it.each([-12, -5, -1, 1, 7, 12])('follows a slur by %i semitones within 0.25 s', (semitones) => {
    const nextHz = 110 * 2 ** (semitones / 12);
    const notes = [110, nextHz].map((frequencyHz) =>
      generateHarmonicTone({ sampleRate, durationSeconds: 0.7, frequencyHz }),
    );

    const readings = detectPitch(concatenateSignals(...notes), sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 0.95), nextHz)).toBeLessThan(2);
  });

  it('reads a newly plucked string while the previous one rings', () => {
    const ringing = pluckString({ frequencyHz: 82.41, durationSeconds: 2, levelDbfs: -26 });
    const silence = generateSilence({ sampleRate, durationSeconds: 1 });
    const plucked = concatenateSignals(silence, pluckString({ frequencyHz: 110 }));

    const readings = detectPitch(mixSignals(ringing, plucked), sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 1.25), 110)).toBeLessThan(2);
  });

  it('follows a string that is plucked again until it is quieter than before', () => {
    const signal = concatenateSignals(
      pluckString({ frequencyHz: 110 }),
      pluckString({ frequencyHz: 110, durationSeconds: 3, decayDbPerSecond: 10 }),
    );

    const readings = detectPitch(signal, sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 1.25), 110)).toBeLessThan(2);
  });
});
