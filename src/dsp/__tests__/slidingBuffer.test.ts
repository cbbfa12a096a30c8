import { createSlidingBuffer } from '../slidingBuffer';

describe('createSlidingBuffer', () => {
  it('keeps the most recent samples, oldest first', () => {
    const buffer = createSlidingBuffer(4);
    buffer.append(Float32Array.of(1, 2, 3));
    buffer.append(Float32Array.of(4, 5));
    expect([...buffer.samples]).toEqual([2, 3, 4, 5]);
  });

  it('holds zeros after clear', () => {
    const buffer = createSlidingBuffer(2);
    buffer.append(Float32Array.of(1, 2));
    buffer.clear();
    expect([...buffer.samples]).toEqual([0, 0]);
  });

  it('throws when the block is longer than the buffer', () => {
    expect(() => createSlidingBuffer(2).append(new Float32Array(3))).toThrow('at most 2');
  });
});
