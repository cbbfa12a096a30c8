/** Ids are stored, so they never change. */
export const BREATHING_PATTERN_IDS = ['fourSevenEight', 'box'] as const;

export type BreathingPatternId = (typeof BREATHING_PATTERN_IDS)[number];
export type BreathingPhaseKind = 'inhale' | 'holdFull' | 'exhale' | 'holdEmpty';

export interface BreathingPhase {
  kind: BreathingPhaseKind;
  /** An integer, so that the count and the phase change together. */
  durationSec: number;
}

/** The phases of one cycle. */
export type BreathingPattern = readonly BreathingPhase[];

export const BREATHING_PATTERNS: Record<BreathingPatternId, BreathingPattern> = {
  fourSevenEight: [
    { kind: 'inhale', durationSec: 4 },
    { kind: 'holdFull', durationSec: 7 },
    { kind: 'exhale', durationSec: 8 },
  ],
  box: [
    { kind: 'inhale', durationSec: 4 },
    { kind: 'holdFull', durationSec: 4 },
    { kind: 'exhale', durationSec: 4 },
    { kind: 'holdEmpty', durationSec: 4 },
  ],
};

export const MIN_CYCLE_COUNT = 1;
export const MAX_CYCLE_COUNT = 20;
