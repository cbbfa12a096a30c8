import {
  computeAcPower,
  convertDbToAmplitude,
  convertDbToPower,
  convertPowerToDb,
  MIN_LEVEL_DB,
} from '../level';

describe('computeAcPower', () => {
  it('returns the mean square without the DC offset', () => {
    expect(computeAcPower(Float32Array.of(0.75, -0.25, 0.75, -0.25))).toBe(0.25);
  });

  it('returns 0 for no samples', () => {
    expect(computeAcPower(new Float32Array(0))).toBe(0);
  });

  it.each([NaN, Infinity])('returns NaN when a sample is %d', (sample) => {
    expect(computeAcPower(Float32Array.of(0, sample))).toBeNaN();
  });
});

describe('decibel conversion', () => {
  it('maps -20 dB to a hundredth of the power and a tenth of the amplitude', () => {
    expect(convertPowerToDb(0.01)).toBeCloseTo(-20);
    expect(convertDbToPower(-20)).toBeCloseTo(0.01, 9);
    expect(convertDbToAmplitude(-20)).toBeCloseTo(0.1, 9);
  });

  it('gives silence a finite level', () => {
    expect(convertPowerToDb(0)).toBe(MIN_LEVEL_DB);
  });
});
