import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { playSound, stopSound } from '@/src/store/playback/playbackThunks';
import { previewSoundSettings, saveSoundSettings } from '@/src/store/playback/soundSettingsSlice';
import {
  cancelSession,
  pauseSession,
  resumeSession,
  startSession,
} from '@/src/store/sessions/sessionThunks';
import {
  computeSmoothStepLimit,
  measureAmplitude,
  measureLargestStep,
  measureSamples,
  renderPlayback,
  sliceSeconds,
} from '@/testing/audio/renderPlayback';

jest.useFakeTimers();

const LOW_TONE = { kind: 'tone', toneId: 'mood-174' };
const playGenerator = playSound({ kind: 'generator' });
const setLowFrequency = saveSoundSettings({ generatorHz: 100 });

/** Returns one step per touch event, at 120 events a second from 0.1 s. */
function createDragSteps(count, createSettings) {
  return Array.from({ length: count }, (_, index) => [
    0.1 + index / 120,
    previewSoundSettings(createSettings(index)),
  ]);
}

describe('no click', () => {
  it.each([
    [
      'start and stop',
      174,
      [
        [0, playSound(LOW_TONE)],
        [0.2013, stopSound()],
      ],
    ],
    [
      'a stop during the fade-in',
      174,
      [
        [0, playSound(LOW_TONE)],
        [0.011, stopSound()],
      ],
    ],
    [
      'a change of tone',
      174,
      [
        [0, playSound(LOW_TONE)],
        [0.2013, setLowFrequency, playGenerator],
      ],
    ],
    [
      'a jump in frequency',
      440,
      [
        [0, playGenerator],
        [0.2013, setLowFrequency],
      ],
    ],
    [
      'a change of band',
      240,
      [
        [0, playSound({ kind: 'binaural', band: 'delta' })],
        [0.2013, playSound({ kind: 'binaural', band: 'gamma' })],
      ],
    ],
    [
      'a change of waveform',
      100,
      [
        [0, setLowFrequency, playGenerator],
        [0.2013, saveSoundSettings({ generatorWaveform: 'triangle' })],
      ],
    ],
    [
      'a volume drag',
      174,
      [
        [0, playSound(LOW_TONE)],
        ...createDragSteps(30, (index) => ({ volume: index % 2 ? 0.4 : 0 })),
      ],
    ],
    [
      'pause and resume',
      174,
      [
        [0, startSession({ kind: 'timer', durationSec: 60, sound: LOW_TONE })],
        [0.1013, pauseSession()],
        [0.3, resumeSession()],
      ],
    ],
  ])('on %s', async (_name, highestHz, steps) => {
    const { right } = await renderPlayback(0.5, steps);

    expect(measureSamples(right).peak).toBeGreaterThan(0.1);
    expect(measureLargestStep(right)).toBeLessThan(computeSmoothStepLimit(highestHz, 0.32));
  });

  it('fades a square wave in over 20 ms', async () => {
    const square = playSound({ kind: 'frequency', hz: 2000, waveform: 'square' });
    const { left } = await renderPlayback(0.2, [[0, square]]);
    const fullPeak = measureSamples(left, 0.1).peak;

    expect(measureSamples(left, 0, 0.035).peak / fullPeak).toBeCloseTo(0.5, 1);
    expect(measureSamples(left, 0.045, 0.05).peak / fullPeak).toBeCloseTo(1, 2);
  });
});

it('glides from 20 Hz to 20 kHz with no gap', async () => {
  const { left } = await renderPlayback(1.3, [
    [0, saveSoundSettings({ generatorHz: 20 }), playGenerator],
    ...createDragSteps(121, (index) => ({ generatorHz: 20 * 1000 ** (index / 120) })),
  ]);

  for (let startSec = 0.05; startSec < 1.25; startSec += 0.025) {
    expect(measureSamples(left, startSec, startSec + 0.025).peak).toBeGreaterThan(0.3);
  }
});

it('leaves nothing of the previous tone after a change', async () => {
  const { left } = await renderPlayback(0.6, [
    [0, playSound(LOW_TONE)],
    [0.1, playGenerator],
  ]);

  expect(measureAmplitude(sliceSeconds(left, 0.15), 174)).toBeLessThan(1e-5);
});

it('fades a tone out slowly when the app goes to the background', async () => {
  const { left } = await renderPlayback(1, [
    [0, playSound(LOW_TONE)],
    [0.2, foregroundChanged(false)],
  ]);

  expect(measureSamples(left, 0.52, 0.53).peak).toBeCloseTo(0.16, 1);
  expect(measureSamples(left, 0.83).peak).toBe(0);
});

describe('a session', () => {
  const CHIME_HZ = 392;

  it('chimes at its deadline and not before', async () => {
    const { left } = await renderPlayback(1.5, [
      [0, startSession({ kind: 'timer', durationSec: 1 })],
    ]);

    expect(measureSamples(left, 0, 1).peak).toBe(0);
    expect(measureAmplitude(sliceSeconds(left, 1.05, 1.15), CHIME_HZ)).toBeGreaterThan(0.1);
  });

  it('lets the chime decay to silence', async () => {
    const { left } = await renderPlayback(10, [
      [0, startSession({ kind: 'timer', durationSec: 0.5 })],
    ]);

    expect(measureSamples(left, 9.4, 9.52).peak).toBeLessThan(0.001);
    expect(measureSamples(left, 9.53).peak).toBe(0);
  });

  it('never chimes once cancelled', async () => {
    const { left } = await renderPlayback(1.5, [
      [0, startSession({ kind: 'timer', durationSec: 1 })],
      [0.9, cancelSession()],
    ]);

    expect(measureSamples(left).peak).toBe(0);
  });

  it('delays the chime by the length of a pause', async () => {
    const { left } = await renderPlayback(2, [
      [0, startSession({ kind: 'timer', durationSec: 1 })],
      [0.5, pauseSession()],
      [1.2, resumeSession()],
    ]);

    expect(measureSamples(left, 0, 1.7).peak).toBe(0);
    expect(measureSamples(left, 1.7, 1.8).peak).toBeGreaterThan(0.1);
  });

  it('fades its tone to silence at the deadline', async () => {
    const request = { kind: 'timer', durationSec: 2, fadeOutSec: 1, sound: LOW_TONE };
    const { left } = await renderPlayback(2.1, [[0, startSession(request)]]);

    expect(measureSamples(left, 0.9, 1).peak).toBeCloseTo(0.32, 2);
    expect(measureSamples(left, 1.52, 1.53).peak).toBeCloseTo(0.16, 2);
    expect(measureSamples(left, 2.015, 2.025).peak).toBeLessThan(0.005);
  });

  it('keeps the tone, a bell and the chime at or below maxVolume', async () => {
    const request = { kind: 'timer', durationSec: 6.5, bellIntervalMin: 1 / 60, sound: LOW_TONE };
    const { left } = await renderPlayback(7, [
      [0, saveSoundSettings({ volume: 1 }), startSession(request)],
    ]);

    expect(measureAmplitude(sliceSeconds(left, 1.05, 1.15), 587)).toBeGreaterThan(0.1);
    expect(measureSamples(left).peak).toBeLessThanOrEqual(0.8);
  });
});
