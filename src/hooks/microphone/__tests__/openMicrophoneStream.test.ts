import { FRAME_SIZE } from '@/src/dsp/frame';
import { createFakeMicrophone } from '@/testing/fakes/createFakeMicrophone';

import { openMicrophoneStream } from '../openMicrophoneStream';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function openStream({ microphone = createFakeMicrophone(), onFrame } = {}) {
  const firstSamples = [];
  const statuses = [];
  const close = openMicrophoneStream({
    microphone,
    sampleRate: 48_000,
    onFrame: onFrame ?? ((frame) => firstSamples.push(frame[0])),
    onStatusChange: (status) => statuses.push(status),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { microphone, close, firstSamples, statuses };
}

/** Emits the frames in one burst, from one buffer that is reused, as the recorder may. */
async function emitFrames(microphone, sampleValues, frameLength = FRAME_SIZE) {
  const frame = new Float32Array(frameLength);
  sampleValues.forEach((value) => microphone.emitFrame(frame.fill(value)));
  await jest.advanceTimersByTimeAsync(1);
}

it('delivers frames in order', async () => {
  const { microphone, firstSamples } = await openStream();
  await emitFrames(microphone, [1, 2, 3]);
  expect(firstSamples).toEqual([1, 2, 3]);
});

it('delivers only the newest frames of a backlog', async () => {
  const { microphone, firstSamples } = await openStream();
  await emitFrames(microphone, [1, 2, 3, 4, 5, 6, 7]);
  expect(firstSamples).toEqual([4, 5, 6, 7]);
});

it('ignores a short frame', async () => {
  const { microphone, firstSamples } = await openStream();
  await emitFrames(microphone, [1], 100);
  expect(firstSamples).toEqual([]);
});

it('restarts the recorder after an input change', async () => {
  const { microphone } = await openStream();
  microphone.emitInputChange();
  await jest.advanceTimersByTimeAsync(0);
  expect(microphone.start).toHaveBeenCalledTimes(2);
});

it('recovers at the end of a call that made the start fail', async () => {
  const microphone = createFakeMicrophone();
  microphone.start.mockRejectedValueOnce(new Error('Session is interrupted'));
  const { statuses } = await openStream({ microphone });
  microphone.emitInputChange();
  await jest.advanceTimersByTimeAsync(0);
  expect(statuses).toEqual(['failed', 'listening']);
});

it('restarts a stream without frames once, and then fails', async () => {
  const { statuses } = await openStream();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(statuses).toEqual(['listening', 'listening', 'failed']);
});

it('releases the recorder when onFrame throws', async () => {
  const { microphone } = await openStream({
    onFrame: () => {
      throw new Error('Analysis failed');
    },
  });
  await emitFrames(microphone, [1]);
  expect(microphone.stream).toBeNull();
});

it('releases a recorder that was still starting when the stream closed', async () => {
  const microphone = createFakeMicrophone();
  microphone.start.mockImplementationOnce(async (options) => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    microphone.stream = options;
  });
  const { close } = await openStream({ microphone });
  close();
  await jest.advanceTimersByTimeAsync(300);
  expect(microphone.stream).toBeNull();
});

it('leaves the next stream running when the previous one closes', async () => {
  const { microphone, close } = await openStream();
  close();
  const { firstSamples } = await openStream({ microphone });
  await emitFrames(microphone, [1]);
  expect(firstSamples).toEqual([1]);
});
