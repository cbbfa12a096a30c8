export const BINAURAL_BANDS = ['delta', 'theta', 'alpha', 'beta', 'gamma'] as const;

export type BinauralBand = (typeof BINAURAL_BANDS)[number];

/** The left ear hears the carrier, and the right ear the carrier plus this beat. */
export const BEAT_HZ_BY_BAND: Record<BinauralBand, number> = {
  delta: 2,
  theta: 6,
  alpha: 10,
  beta: 20,
  gamma: 40,
};

export const MIN_CARRIER_HZ = 100;
export const MAX_CARRIER_HZ = 500;
export const DEFAULT_CARRIER_HZ = 200;
