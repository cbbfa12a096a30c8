export const MIN_FREQUENCY_HZ = 20;
export const MAX_FREQUENCY_HZ = 20_000;

export function clampFrequency(frequencyHz: number): number {
  return Math.min(MAX_FREQUENCY_HZ, Math.max(MIN_FREQUENCY_HZ, frequencyHz));
}

export const MIN_A4_HZ = 430;
export const MAX_A4_HZ = 450;
export const DEFAULT_A4_HZ = 440;
