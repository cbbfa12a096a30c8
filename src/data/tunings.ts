export const TUNER_MODES = ['chromatic', 'guitar', 'bass'] as const;
export const GUITAR_TUNING_IDS = ['standard', 'dropD', 'halfStepDown', 'dadgad', 'openG'] as const;
export const BASS_TUNING_IDS = ['standard', 'dropD', 'halfStepDown'] as const;
export const BASS_STRING_COUNTS = [4, 5, 6] as const;

export type TunerMode = (typeof TUNER_MODES)[number];
export type GuitarTuningId = (typeof GUITAR_TUNING_IDS)[number];
export type BassTuningId = (typeof BASS_TUNING_IDS)[number];
export type BassStringCount = (typeof BASS_STRING_COUNTS)[number];

/** MIDI note numbers, lowest string first. */
export const GUITAR_TUNINGS: Record<GuitarTuningId, readonly number[]> = {
  standard: [40, 45, 50, 55, 59, 64], // E2 A2 D3 G3 B3 E4
  dropD: [38, 45, 50, 55, 59, 64],
  halfStepDown: [39, 44, 49, 54, 58, 63],
  dadgad: [38, 45, 50, 55, 57, 62],
  openG: [38, 43, 50, 55, 59, 62],
};

/** MIDI note numbers, lowest string first. Drop D lowers the E string and keeps a low B. */
export const BASS_TUNINGS: Record<BassTuningId, Record<BassStringCount, readonly number[]>> = {
  standard: {
    4: [28, 33, 38, 43], // E1 A1 D2 G2
    5: [23, 28, 33, 38, 43], // B0 E1 A1 D2 G2
    6: [23, 28, 33, 38, 43, 48], // B0 E1 A1 D2 G2 C3
  },
  dropD: {
    4: [26, 33, 38, 43],
    5: [23, 26, 33, 38, 43],
    6: [23, 26, 33, 38, 43, 48],
  },
  halfStepDown: {
    4: [27, 32, 37, 42],
    5: [22, 27, 32, 37, 42],
    6: [22, 27, 32, 37, 42, 47],
  },
};
