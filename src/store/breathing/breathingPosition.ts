import type { BreathingPattern, BreathingPhaseKind } from '@/src/data/breathingPatterns';

export interface BreathingPosition {
  cycleIndex: number;
  phaseIndex: number;
  phaseKind: BreathingPhaseKind;
  phaseRemainingSec: number;
  /** From 0 to 1. */
  phaseProgress: number;
}

export function getCycleDurationSec(pattern: BreathingPattern): number {
  'worklet';
  let cycleDurationSec = 0;
  for (const { durationSec } of pattern) cycleDurationSec += durationSec;
  return cycleDurationSec;
}

/** Depends on `elapsedSec` alone, so a late timer or a dropped frame causes no drift. */
export function getBreathingPosition(
  pattern: BreathingPattern,
  elapsedSec: number,
): BreathingPosition {
  'worklet';
  const cycleDurationSec = getCycleDurationSec(pattern);
  let phaseElapsedSec = elapsedSec % cycleDurationSec;
  let phaseIndex = 0;
  while (phaseElapsedSec >= pattern[phaseIndex].durationSec) {
    phaseElapsedSec -= pattern[phaseIndex].durationSec;
    phaseIndex += 1;
  }
  const { kind, durationSec } = pattern[phaseIndex];
  return {
    cycleIndex: Math.floor(elapsedSec / cycleDurationSec),
    phaseIndex,
    phaseKind: kind,
    phaseRemainingSec: durationSec - phaseElapsedSec,
    phaseProgress: phaseElapsedSec / durationSec,
  };
}

/** Returns 0 for empty lungs and 1 for full lungs, with no jump in speed between phases. */
export function getExpansion({ phaseKind, phaseProgress }: BreathingPosition): number {
  'worklet';
  const easedProgress = (1 - Math.cos(Math.PI * phaseProgress)) / 2;
  if (phaseKind === 'inhale') return easedProgress;
  if (phaseKind === 'exhale') return 1 - easedProgress;
  return phaseKind === 'holdFull' ? 1 : 0;
}
