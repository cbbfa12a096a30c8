export interface SlidingBuffer {
  /** The most recent samples, oldest first. Initially zero. */
  readonly samples: Float64Array;
  /** Discards the oldest `block.length` samples and appends `block`. */
  append(block: Float32Array | Float64Array): void;
  clear(): void;
}

export function createSlidingBuffer(length: number): SlidingBuffer {
  const samples = new Float64Array(length);
  return {
    samples,
    append(block) {
      if (block.length > length) {
        throw new RangeError(`block.length must be at most ${length}, received ${block.length}`);
      }
      samples.copyWithin(0, block.length);
      samples.set(block, length - block.length);
    },
    clear() {
      samples.fill(0);
    },
  };
}
