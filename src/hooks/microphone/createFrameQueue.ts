import { FRAME_SIZE } from '@/src/dsp/frame';

/** About 0.2 s. After a longer stall the oldest frames are dropped, so readings stay current. */
const CAPACITY = 4;

export interface FrameQueue {
  /** Copies `frame`. A short frame, which the recorder flushes when it stops, is ignored. */
  enqueue: (frame: Float32Array) => void;
  /** Passes the queued frames to `onFrame`, oldest first. */
  drain: (onFrame: (frame: Float32Array) => void) => void;
}

/** Creates a ring buffer of frames that allocates nothing after its creation. */
export function createFrameQueue(): FrameQueue {
  const frames = Array.from({ length: CAPACITY }, () => new Float32Array(FRAME_SIZE));
  let writeCount = 0;
  let readCount = 0;

  return {
    enqueue(frame) {
      if (frame.length !== FRAME_SIZE) return;
      frames[writeCount % CAPACITY].set(frame);
      writeCount += 1;
      readCount = Math.max(readCount, writeCount - CAPACITY);
    },
    drain(onFrame) {
      while (readCount < writeCount) {
        const frame = frames[readCount % CAPACITY];
        readCount += 1;
        onFrame(frame);
      }
    },
  };
}
