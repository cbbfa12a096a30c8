import { clampFrequency, MIN_FREQUENCY_HZ } from '../../data/limits';
import { FRAME_SIZE } from '../frame';
import { convertPowerToDb } from '../level';
import { createHannWindow } from '../window';

import { BAND_COUNT, BAND_EDGES_HZ, computePercentages, integratePower } from './bands';
import { calibrateLevel } from './levelScale';
import { createPeakHold } from './peakHold';
import { createShortTimeSpectrum, isValidFrame } from './shortTimeSpectrum';

const FFT_SIZE = 4096;
/** The power of one sine, summed over the bins of a Hann window, is this multiple of its peak. */
const HANN_NOISE_BANDWIDTH_BINS = 1.5;
/** The "fast" time weighting of a sound level meter. */
const TIME_CONSTANT_SECONDS = 0.125;

export interface SpectrumReading {
  /** Calibrated level of each band, to 0.1 dB. */
  bandsDb: number[];
  /** Each band's share of the energy. Totals 100, or 0 if every band is below 0 dB. */
  bandsPct: number[];
  /** Frequency of the highest peak, or null if every band is below 0 dB. */
  peakHz: number | null;
}

export interface BandAnalyzer {
  /** Calibrated level of each band. Overwritten by `processFrame`, as is `heldLevelsDb`. */
  readonly levelsDb: Float64Array;
  readonly heldLevelsDb: Float64Array;
  /** Takes consecutive frames of `FRAME_SIZE` samples and ignores invalid ones. */
  processFrame(frame: Float32Array): void;
  getReading(): SpectrumReading;
}

function moveAverage(average: Float64Array, values: Float64Array, weight: number): void {
  for (let index = 0, count = average.length; index < count; index++) {
    average[index] += weight * (values[index] - average[index]);
  }
}

/** Interpolates the highest bin with the formula that is exact for a sine under a Hann window. */
function findPeakHz(power: Float64Array, binWidthHz: number): number {
  let peakBin = Math.round(MIN_FREQUENCY_HZ / binWidthHz);
  for (let bin = peakBin, lastBin = power.length - 2; bin <= lastBin; bin++) {
    if (power[bin] > power[peakBin]) peakBin = bin;
  }
  const [left, center, right] = [-1, 0, 1].map((step) => Math.sqrt(power[peakBin + step]));
  const peakHz = (peakBin + (2 * (right - left)) / (left + 2 * center + right)) * binWidthHz;
  return clampFrequency(peakHz);
}

export function createBandAnalyzer({ sampleRate }: { sampleRate: number }): BandAnalyzer {
  const binWidthHz = sampleRate / FFT_SIZE;
  const frameSeconds = FRAME_SIZE / sampleRate;
  const edgeBins = BAND_EDGES_HZ.map((edgeHz) => edgeHz / binWidthHz);
  const binCount = Math.round(edgeBins[BAND_COUNT]) + 2;
  const spectrum = createShortTimeSpectrum(createHannWindow(FFT_SIZE), binCount);
  const averageWeight = 1 - Math.exp(-frameSeconds / TIME_CONSTANT_SECONDS);
  const averagePower = new Float64Array(binCount);
  const bandPowers = new Float64Array(BAND_COUNT);
  const levelsDb = new Float64Array(BAND_COUNT);
  const peakHold = createPeakHold(BAND_COUNT, frameSeconds);

  return {
    levelsDb,
    heldLevelsDb: peakHold.levelsDb,
    processFrame(frame) {
      if (!isValidFrame(frame)) return;
      spectrum.append(frame);
      moveAverage(averagePower, spectrum.power, averageWeight);
      for (let band = 0; band < BAND_COUNT; band++) {
        const power = integratePower(averagePower, edgeBins[band], edgeBins[band + 1]);
        bandPowers[band] = power / HANN_NOISE_BANDWIDTH_BINS;
        levelsDb[band] = calibrateLevel(convertPowerToDb(bandPowers[band]));
      }
      peakHold.update(levelsDb);
    },
    getReading() {
      const hasSignal = levelsDb.some((levelDb) => levelDb > 0);
      return {
        bandsDb: Array.from(levelsDb, (levelDb) => Math.round(10 * levelDb) / 10),
        bandsPct: computePercentages(Array.from(bandPowers, (power) => (hasSignal ? power : 0))),
        peakHz: hasSignal ? findPeakHz(averagePower, binWidthHz) : null,
      };
    },
  };
}
