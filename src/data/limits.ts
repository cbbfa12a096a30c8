export const MIN_FREQUENCY_HZ = 20;
export const MAX_FREQUENCY_HZ = 20_000;

export const MIN_A4_HZ = 430;
export const MAX_A4_HZ = 450;
export const DEFAULT_A4_HZ = 440;
