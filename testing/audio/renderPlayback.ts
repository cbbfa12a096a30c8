import { OfflineAudioContext } from 'node-web-audio-api';

import { measureChannel } from '@/dev/services/outputProbe';
import { OUTPUT_SAMPLE_RATE } from '@/src/audio/engine';

import { createFakeServices } from '../createFakeServices';
import { createFakeAudioServices } from '../fakes/createFakeAudioServices';
import { startTestStore } from '../startTestStore';

import { createOfflineEngine } from './createOfflineEngine';
import { flushPromises } from './flushPromises';

/**
 * Renders the real store and player offline, with headphones connected. Each step is a time in
 * seconds followed by the actions to dispatch then. Requires Jest's fake timers.
 */
export async function renderPlayback(durationSec: number, steps: [number, ...unknown[]][]) {
  const context = new OfflineAudioContext(2, durationSec * OUTPUT_SAMPLE_RATE, OUTPUT_SAMPLE_RATE);
  const engine = createOfflineEngine(context);
  const { store, services } = await startTestStore(
    createFakeServices(createFakeAudioServices(engine)),
  );
  services.headphones.setConnected(true);

  for (const [time, ...actions] of steps) {
    jest.setSystemTime(Date.now() + (time - engine.currentTime) * 1000);
    engine.currentTime = time;
    actions.forEach((action) => store.dispatch(action));
    await flushPromises();
  }
  const buffer = await engine.render();
  const [left, right] = [0, 1].map((index) => Float32Array.from(buffer.getChannelData(index)));
  return { left, right };
}

export function sliceSeconds(samples: Float32Array, startSec: number, endSec = Infinity) {
  return samples.subarray(startSec * OUTPUT_SAMPLE_RATE, endSec * OUTPUT_SAMPLE_RATE);
}

export function measureSamples(samples: Float32Array, startSec = 0, endSec = Infinity) {
  return measureChannel(sliceSeconds(samples, startSec, endSec), OUTPUT_SAMPLE_RATE);
}

/** Returns the amplitude of the component at `frequencyHz`, through a Hann window. */
export function measureAmplitude(samples: Float32Array, frequencyHz: number) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const weighted = sample * (1 - Math.cos((2 * Math.PI * index) / samples.length));
    const phase = (2 * Math.PI * frequencyHz * index) / OUTPUT_SAMPLE_RATE;
    real += weighted * Math.cos(phase);
    imaginary += weighted * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

export function measureLargestStep(samples: Float32Array) {
  let largestStep = 0;
  for (let index = 1; index < samples.length; index++) {
    largestStep = Math.max(largestStep, Math.abs(samples[index] - samples[index - 1]));
  }
  return largestStep;
}

/** Returns the largest step of a sine, plus that of two 20 ms ramps. A click exceeds it. */
export function computeSmoothStepLimit(frequencyHz: number, peak: number) {
  return (peak * (2 * Math.PI * frequencyHz + 2 / 0.02)) / OUTPUT_SAMPLE_RATE;
}
