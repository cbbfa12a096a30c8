import { computePowerSpectrum, createRealFft } from '../fft';
import { FRAME_SIZE } from '../frame';
import { computeAcPower } from '../level';
import { createSlidingBuffer } from '../slidingBuffer';
import { applyWindow } from '../window';

export interface ShortTimeSpectrum {
  /** Power per bin, scaled so that a full-scale sine at the center of a bin reads 1. */
  readonly power: Float64Array;
  /** Advances the window by `block` and updates `power`. */
  append(block: Float32Array): void;
}

/** Creates the spectrum of the latest `window.length` samples, limited to the first `binCount` bins. */
export function createShortTimeSpectrum(window: Float64Array, binCount: number): ShortTimeSpectrum {
  const windowSum = window.reduce((sum, weight) => sum + weight, 0);
  const scaledWindow = window.map((weight) => (2 * weight) / windowSum);
  const history = createSlidingBuffer(window.length);
  const fft = createRealFft(window.length);
  const fftInput = new Float64Array(window.length);
  const spectrum = fft.createSpectrum();
  const power = new Float64Array(binCount);
  return {
    power,
    append(block) {
      history.append(block);
      applyWindow(history.samples, scaledWindow, fftInput);
      fft.transform(fftInput, spectrum);
      computePowerSpectrum(spectrum, power);
    },
  };
}

/** False for the short frame that ends a stream, and for a frame with a sample that is not finite. */
export function isValidFrame(frame: Float32Array): boolean {
  return frame.length === FRAME_SIZE && !Number.isNaN(computeAcPower(frame));
}
