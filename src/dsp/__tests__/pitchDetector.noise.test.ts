import {
  detectPitch,
  findMaxErrorCents,
  selectPitchedReadings,
  selectReadingsFrom,
} from '@/testing/pitchReadings';
import {
  applyLowPass,
  applyPhoneMicrophone,
  concatenateSignals,
  generateHarmonicTone,
  generateMainsHum,
  generatePinkNoise,
  generatePluckedString,
  generateSilence,
  generateSine,
  generateWhiteNoise,
  mixSignals,
  scaleToLevel,
} from '@/testing/signals';

const sampleRate = 44100;
const NOISES = Object.entries({
  'white noise': generateWhiteNoise,
  'pink noise': generatePinkNoise,
  'pink noise through a phone': (options) =>
    applyPhoneMicrophone(generatePinkNoise(options), sampleRate),
});
const RUMBLES = Object.entries({
  'a 12 Hz sine': (options) => generateSine({ ...options, frequencyHz: 12 }),
  'a 25 Hz sine': (options) => generateSine({ ...options, frequencyHz: 25 }),
  'noise below 20 Hz': (options) =>
    applyLowPass(generateWhiteNoise(options), { sampleRate, cutoffHz: 20, order: 8 }),
});

function delaySignal(signal, durationSeconds) {
  return concatenateSignals(generateSilence({ sampleRate, durationSeconds }), signal);
}

describe.each(NOISES)('%s', (_, generateNoise) => {
  it('gives no reading', () => {
    const noise = generateNoise({ sampleRate, durationSeconds: 15, levelDbfs: -35 });
    expect(selectPitchedReadings(detectPitch(noise, sampleRate))).toEqual([]);
  });

  it.each([41.2, 196])('leaves a decaying %d Hz note steady, then no reading', (frequencyHz) => {
    const options = { sampleRate, durationSeconds: 6 };
    const note = generatePluckedString({ ...options, frequencyHz, decayDbPerSecond: 14 });
    const noise = generateNoise({ ...options, levelDbfs: -45 });

    const readings = selectReadingsFrom(detectPitch(mixSignals(note, noise), sampleRate), 0.25);

    const earlyReadings = readings.filter(({ timeSeconds }) => timeSeconds < 2);
    expect(findMaxErrorCents(earlyReadings, frequencyHz)).toBeLessThan(2);
    expect(findMaxErrorCents(selectPitchedReadings(readings), frequencyHz)).toBeLessThan(3);
    expect(selectPitchedReadings(selectReadingsFrom(readings, 5))).toEqual([]);
  });
});

describe.each(RUMBLES)('rumble from %s', (_, generateRumble) => {
  const createRumble = (durationSeconds) =>
    scaleToLevel(generateRumble({ sampleRate, durationSeconds }), -12);

  it('gives no reading', () => {
    expect(selectPitchedReadings(detectPitch(createRumble(8), sampleRate))).toEqual([]);
  });

  it.each([30.87, 41.2, 110])('does not hide a %d Hz note 20 dB below it', (frequencyHz) => {
    const note = generateHarmonicTone({
      sampleRate,
      durationSeconds: 1.5,
      frequencyHz,
      levelDbfs: -32,
    });

    const readings = detectPitch(mixSignals(createRumble(2), delaySignal(note, 0.5)), sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 1), frequencyHz)).toBeLessThan(3);
  });
});

describe('mains hum', () => {
  const hum = generateMainsHum({ sampleRate, durationSeconds: 3, frequencyHz: 60, levelDbfs: -40 });

  it('does not take over from a note that decays below it', () => {
    const options = { sampleRate, durationSeconds: 2.5, frequencyHz: 196, decayDbPerSecond: 15 };
    const note = delaySignal(generatePluckedString(options), 0.5);

    const readings = detectPitch(mixSignals(hum, note), sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 0.75), 196)).toBeLessThan(5);
  });

  it.each([98, 146.83, 246.94])(
    'does not lower a %d Hz note that starts with it',
    (frequencyHz) => {
      const note = generateHarmonicTone({ sampleRate, durationSeconds: 3, frequencyHz });

      const readings = detectPitch(mixSignals(hum, note), sampleRate);

      expect(findMaxErrorCents(selectReadingsFrom(readings, 0.25), frequencyHz)).toBeLessThan(5);
    },
  );

  it('is read again after a knock', () => {
    const knock = delaySignal(generateWhiteNoise({ sampleRate, durationSeconds: 0.05 }), 1);

    const readings = detectPitch(mixSignals(hum, knock), sampleRate);

    expect(findMaxErrorCents(selectReadingsFrom(readings, 1.5), 60)).toBeLessThan(1);
  });
});
