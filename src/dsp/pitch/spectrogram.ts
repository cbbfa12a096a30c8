import { computePowerSpectrum, createRealFft } from '../fft';
import { createSlidingBuffer } from '../slidingBuffer';
import { applyWindow, createHannWindow } from '../window';

import { BLOCK_SIZE } from './bandFilter';
import { MAX_FREQUENCY_HZ } from './frequencies';

/** One frame holds 1.4 periods of B0. Three frames resolve its partials. */
export const WINDOW_FRAME_COUNT = 3;

const FFT_SIZE = 2048;

/** The short-time spectrum of the tuner's band, advanced one block at a time. */
export interface Spectrogram {
  readonly binWidthHz: number;
  /** Power per bin of the latest window. A sine's peak is its mean square. */
  readonly power: Float64Array;
  appendBlock(block: Float64Array): void;
  /**
   * Measures the partial near `approximateHz` from its phase advance between the last two windows.
   * `approximateHz` must be within half the frame rate (about 10 Hz) of the partial.
   */
  measureFrequency(approximateHz: number): number;
  clear(): void;
}

export function createSpectrogram(blockSampleRate: number): Spectrogram {
  const frameRate = blockSampleRate / BLOCK_SIZE;
  const binWidthHz = blockSampleRate / FFT_SIZE;
  const windowSize = WINDOW_FRAME_COUNT * BLOCK_SIZE;
  const history = createSlidingBuffer(windowSize);
  // A sine of amplitude A has a peak magnitude of A * windowSize / 4 and an RMS of A / sqrt(2).
  const window = createHannWindow(windowSize).map((value) => (value * 4) / windowSize / Math.SQRT2);
  const fft = createRealFft(FFT_SIZE);
  const fftInput = new Float64Array(FFT_SIZE);
  const power = new Float64Array(Math.min(FFT_SIZE / 2, Math.ceil(MAX_FREQUENCY_HZ / binWidthHz)));
  let spectrum = fft.createSpectrum();
  let previousSpectrum = fft.createSpectrum();

  return {
    binWidthHz,
    power,
    appendBlock(block) {
      history.append(block);
      applyWindow(history.samples, window, fftInput);
      const recycledSpectrum = previousSpectrum;
      previousSpectrum = spectrum;
      spectrum = recycledSpectrum;
      fft.transform(fftInput, spectrum);
      computePowerSpectrum(spectrum, power);
    },
    measureFrequency(approximateHz) {
      const index = 2 * Math.round(approximateHz / binWidthHz);
      const phase = Math.atan2(spectrum[index + 1], spectrum[index]);
      const previousPhase = Math.atan2(previousSpectrum[index + 1], previousSpectrum[index]);
      const excessCycles = (phase - previousPhase) / (2 * Math.PI) - approximateHz / frameRate;
      return approximateHz + (excessCycles - Math.round(excessCycles)) * frameRate;
    },
    clear: history.clear,
  };
}
