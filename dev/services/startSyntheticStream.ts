import type { MicrophoneStreamOptions } from '@/src/services/microphone';

/** Loops `signal` into `onFrame` at the sample rate. Returns the function that stops it. */
export function startSyntheticStream(
  signal: Float32Array,
  { sampleRate, frameLength, onFrame }: MicrophoneStreamOptions,
): () => void {
  const frame = new Float32Array(frameLength);
  let sampleCount = 0;
  const timer = setInterval(
    () => {
      for (let index = 0; index < frameLength; index++) {
        frame[index] = signal[sampleCount++ % signal.length];
      }
      onFrame(frame);
    },
    (1000 * frameLength) / sampleRate,
  );
  return () => clearInterval(timer);
}
