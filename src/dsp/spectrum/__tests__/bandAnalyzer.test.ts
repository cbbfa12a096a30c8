import {
  createRandom,
  generateMainsHum,
  generatePartials,
  generatePinkNoise,
  generateSine,
  generateWhiteNoise,
  splitIntoFrames,
} from '@/testing/signals';

import { createBandAnalyzer } from '../bandAnalyzer';
import { computePercentages, computeTotalLevel } from '../bands';
import { createPeakHold } from '../peakHold';

const sampleRate = 48000;
const options = { sampleRate, durationSeconds: 1 };
const FULL_SCALE_SINE_DBFS = -3.0103;

const computeEdgeHz = (index) => 20 * 1000 ** (index / 12);
const computeSum = (values) => values.reduce((sum, value) => sum + value, 0);

function analyze(signal) {
  const analyzer = createBandAnalyzer({ sampleRate });
  return splitIntoFrames(signal).map((frame) => {
    analyzer.processFrame(frame);
    return analyzer.getReading();
  });
}

/** Level of each band, averaged in power over `signal`. */
function measureMeanLevels(signal) {
  const readings = analyze(signal).slice(10);
  return readings[0].bandsDb.map((_, band) => {
    const powers = readings.map(({ bandsDb }) => 10 ** (bandsDb[band] / 10));
    return 10 * Math.log10(computeSum(powers) / powers.length);
  });
}

describe('createBandAnalyzer', () => {
  it.each([2, 3, 4, 5, 6, 7, 8, 9, 10, 11])(
    'reads a full-scale sine in band %i as 94 dB',
    (band) => {
      const frequencyHz = computeEdgeHz(band + 0.5);
      const sine = generateSine({ ...options, frequencyHz, levelDbfs: FULL_SCALE_SINE_DBFS });
      expect(Math.abs(analyze(sine).at(-1).bandsDb[band] - 94)).toBeLessThanOrEqual(0.1);
    },
  );

  it('reads pink noise within 2 dB from the third band up', () => {
    const levels = measureMeanLevels(generatePinkNoise({ sampleRate, durationSeconds: 10 })).slice(
      2,
    );
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(2);
  });

  it('reads white noise in proportion to the width of each band', () => {
    const noise = generateWhiteNoise({ sampleRate, durationSeconds: 10, levelDbfs: -20 });
    const errorsDb = measureMeanLevels(noise).map((levelDb, band) => {
      const share = (computeEdgeHz(band + 1) - computeEdgeHz(band)) / (sampleRate / 2);
      return Math.abs(levelDb - (94 - 20 - FULL_SCALE_SINE_DBFS + 10 * Math.log10(share)));
    });
    expect(Math.max(...errorsDb)).toBeLessThan(1);
  });

  it('gives each band its share of the energy', () => {
    const partials = [{ frequencyHz: 267 }, { frequencyHz: 2670, levelDb: -6.02 }];
    const { bandsPct } = analyze(generatePartials({ ...options, partials })).at(-1);
    expect(bandsPct).toEqual([0, 0, 0, 0, 80, 0, 0, 0, 20, 0, 0, 0]);
  });

  it.each([50, 60])('finds the peak of %i Hz hum within 0.2 Hz', (frequencyHz) => {
    const { peakHz } = analyze(generateMainsHum({ ...options, frequencyHz })).at(-1);
    expect(Math.abs(peakHz - frequencyHz)).toBeLessThan(0.2);
  });

  it.each([
    ['silence', 0],
    ['a DC offset', 0.3],
    ['NaN', NaN],
  ])('reads %s as zeros without a peak', (_, sample) => {
    const zeros = Array(12).fill(0);
    const reading = analyze(new Float32Array(3 * sampleRate).fill(sample)).at(-1);
    expect(reading).toEqual({ bandsDb: zeros, bandsPct: zeros, peakHz: null });
  });
});

describe('computePercentages', () => {
  it('totals 100 for any values', () => {
    const getRandom = createRandom(7);
    const totals = Array.from({ length: 200 }, () =>
      computeSum(computePercentages(Array.from({ length: 12 }, () => getRandom() ** 4))),
    );
    expect(new Set(totals)).toEqual(new Set([100]));
  });

  it('rounds up the largest remainders', () => {
    expect(computePercentages([33.2, 33.45, 33.35])).toEqual([33, 34, 33]);
  });
});

describe('computeTotalLevel', () => {
  it('adds the power of the bands', () => {
    expect(computeTotalLevel([60, 0, 60])).toBeCloseTo(63.01);
  });

  it('is 0 in silence', () => {
    expect(computeTotalLevel([0, 0, 0])).toBe(0);
  });
});

describe('createPeakHold', () => {
  function getHeldLevelAfter(frameCount) {
    const peakHold = createPeakHold(1, 0.125);
    peakHold.update(Float64Array.of(80));
    for (let index = 0; index < frameCount; index++) peakHold.update(Float64Array.of(40));
    return peakHold.levelsDb[0];
  }

  it('holds a peak for 1.5 s', () => {
    expect(getHeldLevelAfter(12)).toBe(80);
  });

  it('falls 30 dB per second after that', () => {
    expect(getHeldLevelAfter(20)).toBe(50);
  });

  it('stops at the current level', () => {
    expect(getHeldLevelAfter(40)).toBe(40);
  });
});
