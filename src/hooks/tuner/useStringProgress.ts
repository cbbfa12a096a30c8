import { useState } from 'react';

import type { TunerSetup } from './useTunerSetup';

interface ProgressState {
  setupKey: string;
  lockedNoteNumber: number | null;
  /** The note that was last tapped or played. */
  selectedNoteNumber: number | null;
  tunedNoteNumbers: readonly number[];
}

export interface StringProgress extends Omit<ProgressState, 'setupKey'> {
  lockString: (noteNumber: number | null) => void;
  recordPlayedNote: (noteNumber: number, isTuned: boolean) => void;
}

function createProgressState(setupKey: string): ProgressState {
  return { setupKey, lockedNoteNumber: null, selectedNoteNumber: null, tunedNoteNumbers: [] };
}

/** Holds the locked string and the ticks. Both reset when the strings' target pitches change. */
export function useStringProgress({ a4Hz, stringNoteNumbers }: TunerSetup): StringProgress {
  const setupKey = [a4Hz, ...stringNoteNumbers].join();
  const [state, setState] = useState(() => createProgressState(setupKey));
  if (state.setupKey !== setupKey) setState(createProgressState(setupKey));

  function lockString(noteNumber: number | null): void {
    setState((current) => ({
      ...current,
      lockedNoteNumber: noteNumber,
      selectedNoteNumber: noteNumber ?? current.selectedNoteNumber,
    }));
  }

  function recordPlayedNote(noteNumber: number, isTuned: boolean): void {
    setState((current) => {
      const others = current.tunedNoteNumbers.filter((tuned) => tuned !== noteNumber);
      const tunedNoteNumbers = isTuned ? [...others, noteNumber] : others;
      return { ...current, selectedNoteNumber: noteNumber, tunedNoteNumbers };
    });
  }

  return { ...state, lockString, recordPlayedNote };
}
