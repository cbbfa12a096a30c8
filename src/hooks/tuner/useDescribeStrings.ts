import type { GuitarTuningId } from '@/src/data/tunings';

import { useNoteNames } from '../useNoteNames';

import { getTuningAccidental } from './useTunerSetup';

/** Returns a function that lists a tuning's notes, such as "E1 · A1 · D2 · G2". */
export function useDescribeStrings(): (
  noteNumbers: readonly number[],
  tuningId: GuitarTuningId,
) => string {
  const { getNoteName } = useNoteNames();
  return (noteNumbers, tuningId) =>
    noteNumbers
      .map((noteNumber) => getNoteName(noteNumber, getTuningAccidental(tuningId)).text)
      .join(' · ');
}
