import { applyWindow, createBlackmanHarrisWindow, createHannWindow } from '../window';

describe.each([
  ['Hann', createHannWindow, 0.5],
  ['Blackman-Harris', createBlackmanHarrisWindow, 0.35875],
])('%s window', (_, createWindow, coherentGain) => {
  const window = createWindow(63);

  it('is 1 at its center', () => {
    expect(window[31]).toBeCloseTo(1);
  });

  it('is symmetric', () => {
    window.forEach((value, index) => expect(value).toBeCloseTo(window[62 - index], 12));
  });

  it('has the textbook coherent gain', () => {
    expect(window.reduce((sum, value) => sum + value) / 63).toBeCloseTo(coherentGain, 9);
  });
});

describe('applyWindow', () => {
  it('multiplies the samples and leaves the zero padding alone', () => {
    const output = new Float64Array(3);
    applyWindow(Float32Array.of(2, 4, 8), Float64Array.of(0.5, 0.25), output);
    expect([...output]).toEqual([1, 1, 0]);
  });
});
