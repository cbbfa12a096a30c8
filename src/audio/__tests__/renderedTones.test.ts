import { BEAT_HZ_BY_BAND, BINAURAL_BANDS } from '@/src/data/binauralBands';
import { PRESET_TONES } from '@/src/data/tones';
import { WAVEFORMS } from '@/src/data/waveforms';
import { playReferenceTone, playSound } from '@/src/store/playback/playbackThunks';
import { saveSoundSettings } from '@/src/store/playback/soundSettingsSlice';
import { updateSettings } from '@/src/store/settings/settingsSlice';
import {
  measureAmplitude,
  measureSamples,
  renderPlayback,
  sliceSeconds,
} from '@/testing/audio/renderPlayback';

jest.useFakeTimers();

const FLOAT_ERROR = 1e-6;
const playGenerator = playSound({ kind: 'generator' });

describe('frequency', () => {
  const singleLayerTones = PRESET_TONES.filter(({ layers }) => layers.length === 1);

  it.each(singleLayerTones)('$id is within 0.01 Hz', async ({ id, layers }) => {
    const { left } = await renderPlayback(1.6, [[0, playSound({ kind: 'tone', toneId: id })]]);

    expect(Math.abs(measureSamples(left, 0.1).frequencyHz - layers[0].hz)).toBeLessThan(0.01);
  });

  it.each([20, 136.1, 20_000])('the generator settles within 0.01 Hz of %d Hz', async (hz) => {
    const { left } = await renderPlayback(1.5, [
      [0, playGenerator],
      [0.1, saveSoundSettings({ generatorHz: hz })],
    ]);

    expect(Math.abs(measureSamples(left, 0.5).frequencyHz - hz)).toBeLessThan(0.01);
  });

  it('layers hydrogen and oxygen at equal levels', async () => {
    const { left } = await renderPlayback(0.5, [
      [0, playSound({ kind: 'tone', toneId: 'dna-layered' })],
    ]);

    expect(measureAmplitude(sliceSeconds(left, 0.1), 1420)).toBeCloseTo(0.16, 3);
    expect(measureAmplitude(sliceSeconds(left, 0.1), 710)).toBeCloseTo(0.16, 3);
  });

  it.each([
    [undefined, 0],
    [136.1, 0.08],
  ])('with personalHz %p the personal layer has amplitude %d', async (personalHz, amplitude) => {
    const { left } = await renderPlayback(0.5, [
      [0, updateSettings({ personalHz }), playSound({ kind: 'resequencer' })],
    ]);

    expect(measureAmplitude(sliceSeconds(left, 0.1), 136.1)).toBeCloseTo(amplitude, 3);
  });
});

describe('level', () => {
  it('is 40% of the 80% maximum on first run', async () => {
    const { left } = await renderPlayback(0.2, [[0, playGenerator]]);

    expect(measureSamples(left).peak).toBeCloseTo(0.32, 3);
  });

  it.each(WAVEFORMS.flatMap((waveform) => [20, 440, 9000].map((hz) => [waveform, hz])))(
    'stays at or below maxVolume for a %s at %d Hz',
    async (generatorWaveform, generatorHz) => {
      const settings = saveSoundSettings({ volume: 1, generatorWaveform, generatorHz });
      const { left } = await renderPlayback(0.3, [[0, settings, playGenerator]]);

      expect(measureSamples(left).peak).toBeGreaterThan(0.6);
      expect(measureSamples(left).peak).toBeLessThanOrEqual(0.8 + FLOAT_ERROR);
    },
  );

  it.each([
    [1, 1, 1],
    [1, 0, 0],
    [0.2, 1, 0.7],
  ])('stays at or below maxVolume while the mix moves to %d, %d, %d', async (...levels) => {
    const [hydrogenLevel, oxygenLevel, personalLevel] = levels;
    const { left } = await renderPlayback(1, [
      [0, updateSettings({ personalHz: 137 }), saveSoundSettings({ volume: 1 })],
      [0, playSound({ kind: 'resequencer' })],
      [0.2, saveSoundSettings({ hydrogenLevel, oxygenLevel, personalLevel })],
    ]);

    expect(measureSamples(left).peak).toBeGreaterThan(0.6);
    expect(measureSamples(left).peak).toBeLessThanOrEqual(0.8 + FLOAT_ERROR);
  });

  it('stays at or below maxVolume while tones replace each other every 5 ms', async () => {
    const steps = PRESET_TONES.map(({ id }, index) => [
      0.1 + index * 0.005,
      playSound({ kind: 'tone', toneId: id }),
    ]);
    const { left } = await renderPlayback(0.4, [
      [0, saveSoundSettings({ volume: 1 }), playGenerator],
      ...steps,
    ]);

    expect(measureSamples(left).peak).toBeLessThanOrEqual(0.8 + FLOAT_ERROR);
  });

  it('follows a maximum that is lowered during playback', async () => {
    const { left } = await renderPlayback(0.5, [
      [0, saveSoundSettings({ volume: 1 }), playGenerator],
      [0.2, updateSettings({ maxVolume: 0.1 })],
    ]);

    expect(measureSamples(left, 0.246).peak).toBeCloseTo(0.1, 4);
  });

  it('ends the reference tone after two seconds', async () => {
    const { left } = await renderPlayback(2.3, [[0, playReferenceTone(110)]]);

    expect(measureAmplitude(sliceSeconds(left, 0.1, 1.5), 110)).toBeGreaterThan(0.05);
    expect(measureSamples(left, 2.03).peak).toBe(0);
  });
});

describe.each(BINAURAL_BANDS)('the %s band', (band) => {
  const rightHz = 200 + BEAT_HZ_BY_BAND[band];
  const renderBand = () => renderPlayback(3.1, [[0, playSound({ kind: 'binaural', band })]]);

  it('has the carrier on the left and the carrier plus the beat on the right', async () => {
    const { left, right } = await renderBand();

    expect(measureSamples(left, 0.1).frequencyHz).toBeCloseTo(200, 2);
    expect(measureSamples(right, 0.1).frequencyHz).toBeCloseTo(rightHz, 2);
  });

  it('is at least 60 dB down in the opposite ear', async () => {
    const { left, right } = await renderBand();

    expect(measureAmplitude(sliceSeconds(left, 0.1), rightHz)).toBeLessThan(0.32 / 1000);
    expect(measureAmplitude(sliceSeconds(right, 0.1), 200)).toBeLessThan(0.32 / 1000);
  });

  it('has the set level in each ear', async () => {
    const { left, right } = await renderBand();

    expect(measureSamples(left).peak).toBeCloseTo(0.32, 3);
    expect(measureSamples(right).peak).toBeCloseTo(0.32, 3);
  });
});
