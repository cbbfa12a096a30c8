import { FRAME_SIZE } from '@/src/dsp/frame';

import { advanceTime } from './renderApp';
import { splitIntoFrames } from './signals';

/** Plays `signal` into the fake microphone's running stream, at its sample rate on the fake clock. */
export async function feedMicrophone(microphone, signal: Float32Array) {
  const frameDurationMs = (1000 * FRAME_SIZE) / microphone.stream.sampleRate;
  for (const frame of splitIntoFrames(signal)) {
    microphone.emitFrame(frame);
    await advanceTime(frameDurationMs);
  }
}
