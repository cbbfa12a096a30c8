/** The usual hardware rate. At 44.1 kHz, Android's resampler would add false lines to the spectrum. */
export const ANALYSIS_SAMPLE_RATE = 48_000;
