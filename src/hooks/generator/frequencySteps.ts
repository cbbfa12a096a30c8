import { clampFrequency, MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '@/src/data/limits';
import { convertPositionToHz } from '@/src/dsp/spectrum/logAxis';

const CENTIHERTZ_PER_HZ = 100;
/** Below this frequency a step of 1 Hz is wider than half a point of the slider. */
const MIN_INTEGER_SLIDER_HZ = 100;

/** Rounds each sum to 0.01 Hz, so that repeated steps accumulate no floating-point error. */
export function addFrequencyStep(frequencyHz: number, stepHz: number): number {
  return clampFrequency(Math.round((frequencyHz + stepHz) * CENTIHERTZ_PER_HZ) / CENTIHERTZ_PER_HZ);
}

/** Rounds to the resolution of the slider: 0.1 Hz below 100 Hz, and 1 Hz from there. */
export function roundToSliderStep(frequencyHz: number): number {
  return clampFrequency(Number(frequencyHz.toFixed(frequencyHz < MIN_INTEGER_SLIDER_HZ ? 1 : 0)));
}

export function convertSliderPositionToHz(position: number): number {
  return roundToSliderStep(convertPositionToHz(position));
}

/** One fraction digit keeps the readout steady. A typed value may need two, and the limits none. */
export function countFractionDigits(frequencyHz: number): number {
  if (frequencyHz === MIN_FREQUENCY_HZ || frequencyHz === MAX_FREQUENCY_HZ) return 0;
  return Math.round(frequencyHz * CENTIHERTZ_PER_HZ) % 10 === 0 ? 1 : 2;
}
