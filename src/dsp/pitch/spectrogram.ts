import { createDecimator } from '../decimator';
import { computePowerSpectrum, createRealFft } from '../fft';
import { FRAME_SIZE } from '../frame';
import { createSlidingBuffer } from '../slidingBuffer';
import { applyWindow, createHannWindow } from '../window';
import { MAX_FREQUENCY_HZ } from './range';

/** One frame holds 1.4 periods of B0. Three frames resolve its partials. */
export const WINDOW_FRAME_COUNT = 3;

const DECIMATION_FACTOR = 4;
const LOW_PASS_TAP_COUNT = 32;
const LOW_PASS_CUTOFF_RATIO = 0.84;
const DC_BLOCKER_CUTOFF_HZ = 5;
const HOP_SIZE = FRAME_SIZE / DECIMATION_FACTOR;
const FFT_SIZE = 2048;

/** The short-time spectrum of the tuner's range, advanced one frame at a time. */
export interface Spectrogram {
  readonly binWidthHz: number;
  /** Squared magnitude per bin of the latest window. */
  readonly power: Float64Array;
  /** Returns the decimated frame, in a buffer that the next call overwrites. */
  appendFrame(frame: Float32Array): Float64Array;
  /**
   * Measures the partial near `approximateHz` from its phase advance between the last two windows.
   * `approximateHz` must be within half the frame rate (about 10 Hz) of the partial.
   */
  measureFrequency(approximateHz: number): number;
}

export function createSpectrogram(sampleRate: number): Spectrogram {
  const decimatedRate = sampleRate / DECIMATION_FACTOR;
  const frameRate = sampleRate / FRAME_SIZE;
  const binWidthHz = decimatedRate / FFT_SIZE;
  const decimator = createDecimator({
    factor: DECIMATION_FACTOR,
    blockSize: FRAME_SIZE,
    tapCount: LOW_PASS_TAP_COUNT,
    cutoffRatio: LOW_PASS_CUTOFF_RATIO,
  });
  const removeDc = createDcBlocker(DC_BLOCKER_CUTOFF_HZ / decimatedRate);
  const history = createSlidingBuffer(WINDOW_FRAME_COUNT * HOP_SIZE);
  const window = createHannWindow(history.samples.length);
  const fft = createRealFft(FFT_SIZE);
  const fftInput = new Float64Array(FFT_SIZE);
  const power = new Float64Array(Math.min(FFT_SIZE / 2, Math.ceil(MAX_FREQUENCY_HZ / binWidthHz)));
  let spectrum = fft.createSpectrum();
  let previousSpectrum = fft.createSpectrum();

  return {
    binWidthHz,
    power,
    appendFrame(frame) {
      const decimated = decimator.process(frame);
      removeDc(decimated);
      history.append(decimated);
      applyWindow(history.samples, window, fftInput);
      const recycled = previousSpectrum;
      previousSpectrum = spectrum;
      spectrum = recycled;
      fft.transform(fftInput, spectrum);
      computePowerSpectrum(spectrum, power);
      return decimated;
    },
    measureFrequency(approximateHz) {
      const index = 2 * Math.round(approximateHz / binWidthHz);
      const phase = Math.atan2(spectrum[index + 1], spectrum[index]);
      const previousPhase = Math.atan2(previousSpectrum[index + 1], previousSpectrum[index]);
      const excessCycles = (phase - previousPhase) / (2 * Math.PI) - approximateHz / frameRate;
      return approximateHz + (excessCycles - Math.round(excessCycles)) * frameRate;
    },
  };
}

/** First-order high-pass that filters in place. `cutoff` is in cycles per sample. */
function createDcBlocker(cutoff: number): (samples: Float64Array) => void {
  let savedOffset = 0;
  return (samples) => {
    const gain = 2 * Math.PI * cutoff;
    let offset = savedOffset;
    for (let index = 0; index < samples.length; index++) {
      offset += gain * (samples[index] -= offset);
    }
    savedOffset = offset;
  };
}
