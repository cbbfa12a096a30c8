import { computeCentsFromNote, computeNoteFrequency, findNearestNote } from '../notes';

export const IN_TUNE_TOLERANCE_CENTS = 5;

export interface TunerTargets {
  a4Hz: number;
  /** The strings' MIDI note numbers. Empty for the chromatic tuner, which targets any note. */
  stringNoteNumbers: readonly number[];
  /** The string to measure from, or null to measure from the nearest one. */
  lockedNoteNumber: number | null;
}

export type TuningDirection = 'inTune' | 'tuneUp' | 'tuneDown';

export interface TunerReading {
  frequencyHz: number;
  targetNoteNumber: number;
  targetHz: number;
  /** Deviation from the target. It exceeds ±50 when a string is far out of tune. */
  cents: number;
  direction: TuningDirection;
}

function findTargetNote(
  frequencyHz: number,
  { a4Hz, stringNoteNumbers, lockedNoteNumber }: TunerTargets,
): number {
  if (stringNoteNumbers.length === 0) return findNearestNote(frequencyHz, a4Hz).noteNumber;
  if (lockedNoteNumber !== null) return lockedNoteNumber;

  function computeDistance(noteNumber: number): number {
    return Math.abs(computeCentsFromNote(frequencyHz, noteNumber, a4Hz));
  }
  return stringNoteNumbers.reduce((nearest, noteNumber) =>
    computeDistance(noteNumber) < computeDistance(nearest) ? noteNumber : nearest,
  );
}

function getDirection(cents: number): TuningDirection {
  if (Math.abs(cents) <= IN_TUNE_TOLERANCE_CENTS) return 'inTune';
  return cents < 0 ? 'tuneUp' : 'tuneDown';
}

export function computeTunerReading(frequencyHz: number, targets: TunerTargets): TunerReading {
  const targetNoteNumber = findTargetNote(frequencyHz, targets);
  const cents = computeCentsFromNote(frequencyHz, targetNoteNumber, targets.a4Hz);
  return {
    frequencyHz,
    targetNoteNumber,
    targetHz: computeNoteFrequency(targetNoteNumber, targets.a4Hz),
    cents,
    direction: getDirection(cents),
  };
}
