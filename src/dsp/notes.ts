export const NOTE_NAMINGS = ['letters', 'solfege'] as const;

export interface NotePosition {
  /** MIDI note number; A4 is 69. */
  noteNumber: number;
  /** Deviation from the note, positive when sharp. */
  cents: number;
}

export const A4_NOTE_NUMBER = 69;
export const SEMITONES_PER_OCTAVE = 12;
const CENTS_PER_SEMITONE = 100;

function computeFractionalNoteNumber(frequencyHz: number, a4Hz: number): number {
  return SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / a4Hz) + A4_NOTE_NUMBER;
}

export function computeNoteFrequency(noteNumber: number, a4Hz: number): number {
  return a4Hz * 2 ** ((noteNumber - A4_NOTE_NUMBER) / SEMITONES_PER_OCTAVE);
}

export function computeCentsFromNote(
  frequencyHz: number,
  noteNumber: number,
  a4Hz: number,
): number {
  return CENTS_PER_SEMITONE * (computeFractionalNoteNumber(frequencyHz, a4Hz) - noteNumber);
}

export function findNearestNote(frequencyHz: number, a4Hz: number): NotePosition {
  const noteNumber = Math.round(computeFractionalNoteNumber(frequencyHz, a4Hz));
  return { noteNumber, cents: computeCentsFromNote(frequencyHz, noteNumber, a4Hz) };
}

export type NaturalNote = 'C' | 'D' | 'E' | 'F' | 'G' | 'A' | 'B';
export type Accidental = 'sharp' | 'flat';

export interface NoteSpelling {
  natural: NaturalNote;
  accidental: Accidental | null;
  octave: number;
}

/** Indexed by pitch class; the gaps are the black keys. */
const NATURALS_BY_PITCH_CLASS = [
  'C',
  null,
  'D',
  null,
  'E',
  'F',
  null,
  'G',
  null,
  'A',
  null,
  'B',
] as const;

/** Spells a note in scientific pitch notation, with `accidental` for a black key. */
export function spellNote(noteNumber: number, accidental: Accidental = 'sharp'): NoteSpelling {
  const octave = Math.floor(noteNumber / SEMITONES_PER_OCTAVE) - 1;
  const natural = NATURALS_BY_PITCH_CLASS[noteNumber % SEMITONES_PER_OCTAVE];
  if (natural !== null) return { natural, accidental: null, octave };
  const naturalNoteNumber = accidental === 'sharp' ? noteNumber - 1 : noteNumber + 1;
  return { ...spellNote(naturalNoteNumber), accidental };
}
