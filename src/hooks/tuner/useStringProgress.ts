import { useState } from 'react';

import type { TunerSetup } from './useTunerSetup';

interface ProgressState {
  setupKey: string;
  lockedNoteNumber: number | null;
  tunedNoteNumbers: readonly number[];
}

export interface StringProgress extends Omit<ProgressState, 'setupKey'> {
  lockString: (noteNumber: number | null) => void;
  setStringTuned: (noteNumber: number, isTuned: boolean) => void;
}

function createProgressState(setupKey: string): ProgressState {
  return { setupKey, lockedNoteNumber: null, tunedNoteNumbers: [] };
}

/** Holds the locked string and the ticks. Both reset when the strings' target pitches change. */
export function useStringProgress({ a4Hz, stringNoteNumbers }: TunerSetup): StringProgress {
  const setupKey = [a4Hz, ...stringNoteNumbers].join();
  const [state, setState] = useState(() => createProgressState(setupKey));
  if (state.setupKey !== setupKey) setState(createProgressState(setupKey));

  return {
    lockedNoteNumber: state.lockedNoteNumber,
    tunedNoteNumbers: state.tunedNoteNumbers,
    lockString: (lockedNoteNumber) => setState((current) => ({ ...current, lockedNoteNumber })),
    setStringTuned: (noteNumber, isTuned) =>
      setState((current) => {
        if (current.tunedNoteNumbers.includes(noteNumber) === isTuned) return current;
        const others = current.tunedNoteNumbers.filter((tuned) => tuned !== noteNumber);
        return { ...current, tunedNoteNumbers: isTuned ? [...others, noteNumber] : others };
      }),
  };
}
