import { FRAME_SIZE } from '@/src/dsp/frame';
import { createTaskQueue } from '@/src/services/createTaskQueue';
import type { MicrophoneService } from '@/src/services/microphone';

import { createFrameQueue } from './createFrameQueue';

/** A stream that delivers no frame for this long has been cut off without an event. */
const STALL_TIMEOUT_MS = 3000;

/** Shared by all screens: the next screen's start must wait for the previous screen's stop. */
const enqueueRecorderTask = createTaskQueue();

interface StreamOptions {
  microphone: MicrophoneService;
  sampleRate: number;
  onFrame: (frame: Float32Array) => void;
  onStatusChange: (status: 'listening' | 'failed') => void;
}

/** Keeps a stream running across device changes and calls. Returns the function that closes it. */
export function openMicrophoneStream({
  microphone,
  sampleRate,
  onFrame,
  onStatusChange,
}: StreamOptions): () => void {
  const frameQueue = createFrameQueue();
  let isClosed = false;
  let hasStalled = false;
  let drainTimer: ReturnType<typeof setTimeout> | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function stopRecorder(): void {
    enqueueRecorderTask(() => {
      clearTimeout(stallTimer);
      return microphone.stop();
    }).catch((error: unknown) => console.warn('microphone.stop failed', error));
  }

  function handleError(error: unknown): void {
    if (isClosed) return;
    console.warn('Microphone stream failed', error);
    stopRecorder();
    onStatusChange('failed');
  }

  function handleStall(): void {
    if (hasStalled) return handleError(new Error(`No frame within ${STALL_TIMEOUT_MS} ms`));
    hasStalled = true;
    restartRecorder();
  }

  function resetStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
  }

  function drainFrames(): void {
    drainTimer = undefined;
    hasStalled = false;
    resetStallTimer();
    try {
      frameQueue.drain(onFrame);
    } catch (error) {
      handleError(error);
    }
  }

  /** The recorder has no back-pressure and swallows exceptions, so its callback only copies. */
  function handleFrame(frame: Float32Array): void {
    if (isClosed) return;
    frameQueue.enqueue(frame);
    drainTimer ??= setTimeout(drainFrames, 0);
  }

  function restartRecorder(): void {
    enqueueRecorderTask(async () => {
      await microphone.stop();
      if (isClosed) return;
      await microphone.start({
        sampleRate,
        frameLength: FRAME_SIZE,
        onFrame: handleFrame,
        onError: handleError,
      });
      if (isClosed) return;
      resetStallTimer();
      onStatusChange('listening');
    }).catch(handleError);
  }

  const unsubscribe = microphone.subscribeToInputChanges(restartRecorder);
  restartRecorder();

  return () => {
    isClosed = true;
    unsubscribe();
    clearTimeout(drainTimer);
    clearTimeout(stallTimer);
    stopRecorder();
  };
}
