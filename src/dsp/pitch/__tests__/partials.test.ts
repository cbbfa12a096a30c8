import { createPartials, selectPartials } from '../partials';
import { createPeaks } from '../peaks';

/** Peaks at 100, 200 and 300 Hz over a noise power of 1. */
function selectFrom(peakPowers, backgroundPowers = [0, 0, 0]) {
  const peaks = createPeaks(3);
  peaks.count = 3;
  peaks.frequencyHz.set([100, 200, 300]);
  peaks.power.set(peakPowers);
  const noisePower = Float64Array.of(1, 1, 1);
  const backgroundPower = Float64Array.of(0, ...backgroundPowers);
  const partials = createPartials(3);
  selectPartials({ peaks, noisePower, backgroundPower, binWidthHz: 100 }, partials);
  return { ...partials, selectedHz: [...partials.frequencyHz.subarray(0, partials.count)] };
}

describe('selectPartials', () => {
  it('drops peaks that noise could cause', () => {
    expect(selectFrom([100, 5, 100]).selectedHz).toEqual([100, 300]);
  });

  it('drops peaks of the background', () => {
    expect(selectFrom([100, 100, 100], [90, 0, 0]).selectedHz).toEqual([200, 300]);
  });

  it('drops partials 50 dB below the loudest', () => {
    expect(selectFrom([1e8, 1e3, 1e7]).selectedHz).toEqual([100, 300]);
  });

  it('reports the share of the power that is not background', () => {
    expect(selectFrom([100, 100, 100], [90, 0, 0]).foregroundShare).toBeCloseTo(2 / 3);
  });

  it('gives weights that sum to 1', () => {
    expect(selectFrom([900, 50, 100]).weight.reduce((sum, weight) => sum + weight)).toBeCloseTo(1);
  });
});
