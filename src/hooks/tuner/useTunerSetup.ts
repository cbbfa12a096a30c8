import { BASS_TUNINGS, GUITAR_TUNINGS } from '@/src/data/tunings';
import type { GuitarTuningId, TunerMode } from '@/src/data/tunings';
import type { Accidental } from '@/src/dsp/notes';
import { selectSettings } from '@/src/store/settings/settingsSlice';

import { useAppSelector } from '../useStore';

const NO_STRINGS: readonly number[] = [];

export interface TunerSetup {
  mode: TunerMode;
  a4Hz: number;
  /** Null for the chromatic tuner. */
  tuningId: GuitarTuningId | null;
  stringNoteNumbers: readonly number[];
  accidental: Accidental;
}

/** Players name a lowered tuning with flats: E♭ A♭ D♭. */
export function getTuningAccidental(tuningId: GuitarTuningId | null): Accidental {
  return tuningId === 'halfStepDown' ? 'flat' : 'sharp';
}

/** Returns the instrument and tuning that the stored settings describe. */
export function useTunerSetup(): TunerSetup {
  const { tunerMode, a4Hz, guitarTuningId, bassTuningId, bassStrings } =
    useAppSelector(selectSettings);
  const { tuningId, stringNoteNumbers } = {
    chromatic: { tuningId: null, stringNoteNumbers: NO_STRINGS },
    guitar: { tuningId: guitarTuningId, stringNoteNumbers: GUITAR_TUNINGS[guitarTuningId] },
    bass: { tuningId: bassTuningId, stringNoteNumbers: BASS_TUNINGS[bassTuningId][bassStrings] },
  }[tunerMode];
  return {
    mode: tunerMode,
    a4Hz,
    tuningId,
    stringNoteNumbers,
    accidental: getTuningAccidental(tuningId),
  };
}
