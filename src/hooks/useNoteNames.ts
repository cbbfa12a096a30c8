import { useTranslation } from 'react-i18next';

import { findNearestNote, spellNote } from '@/src/dsp/notes';
import type { Accidental } from '@/src/dsp/notes';

import { useSetting } from './useSetting';

const ACCIDENTAL_SIGNS: Record<Accidental, string> = { sharp: '♯', flat: '♭' };

export interface NoteName {
  /** G, or Sol */
  natural: string;
  /** ♯, ♭ or empty. JetBrains Mono lacks both signs, so render them in Inter. */
  accidentalSign: string;
  octave: number;
  /** G♯3 */
  text: string;
  /** For screen readers: G sharp 3 */
  spokenText: string;
}

export interface NoteNames {
  getNoteName: (noteNumber: number, accidental?: Accidental) => NoteName;
  /** Names the note nearest to `frequencyHz` at the user's A4. */
  getNearestNoteName: (frequencyHz: number) => NoteName & { cents: number };
}

/** Names notes in the user's language and naming system. */
export function useNoteNames(): NoteNames {
  const { t } = useTranslation();
  const [noteNaming] = useSetting('noteNaming');
  const [a4Hz] = useSetting('a4Hz');

  function getNoteName(noteNumber: number, preferredAccidental?: Accidental): NoteName {
    const { natural: letter, accidental, octave } = spellNote(noteNumber, preferredAccidental);
    const natural = noteNaming === 'letters' ? letter : t(`notes.solfege.${letter}`);
    const accidentalSign = accidental === null ? '' : ACCIDENTAL_SIGNS[accidental];
    const spokenNote = accidental === null ? natural : t(`notes.${accidental}`, { note: natural });
    return {
      natural,
      accidentalSign,
      octave,
      text: `${natural}${accidentalSign}${octave}`,
      spokenText: `${spokenNote} ${octave}`,
    };
  }

  function getNearestNoteName(frequencyHz: number): NoteName & { cents: number } {
    const { noteNumber, cents } = findNearestNote(frequencyHz, a4Hz);
    return { ...getNoteName(noteNumber), cents };
  }

  return { getNoteName, getNearestNoteName };
}
