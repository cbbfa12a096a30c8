import { createPeaks, findPeaks } from '../peaks';

function findPeaksIn(power) {
  const peaks = createPeaks(power.length);
  findPeaks(Float64Array.from(power), 10, peaks);
  return peaks;
}

describe('findPeaks', () => {
  it('lists each inner maximum with the valley below it', () => {
    const peaks = findPeaksIn([9, 1, 4, 1, 0.5, 2, 8, 2, 3]);
    expect(peaks.count).toBe(2);
    expect([...peaks.frequencyHz.subarray(0, 2)]).toEqual([20, 60]);
    expect([...peaks.power.subarray(0, 2)]).toEqual([4, 8]);
    expect(peaks.valleyLogPower[1]).toBeCloseTo(Math.log(0.5));
  });

  it('interpolates between bins', () => {
    const gaussian = [0, 1, 2, 3, 4].map((bin) => Math.exp(-((bin - 2.3) ** 2)));
    expect(findPeaksIn(gaussian).frequencyHz[0]).toBeCloseTo(23);
  });

  it('finds nothing in silence', () => {
    expect(findPeaksIn([0, 0, 0, 0]).count).toBe(0);
  });
});
