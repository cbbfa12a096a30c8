import { correlatePartials, createCandidate, type Candidate } from './autocorrelation';
import { createCandidateSearch } from './candidateSearch';
import { isOvertone, isSameNote } from './frequencies';
import { createNoteConfirmer, isPlausibleNote } from './noteConfirmer';
import type { Partials } from './partials';

/** A note stays while it reaches both of these, which are far lower than a new note needs. */
const HOLD_CORRELATION = 0.25;
const HOLD_PROMINENCE = 15;
/** Frames for which an inaudible note may return without being confirmed again. */
const MAX_MISSED_FRAME_COUNT = 8;
/** At this prominence the tracked frequency moves halfway to each frame's, so noise cannot drag it. */
const FOLLOW_PROMINENCE = 100;
/** Frames after an onset in which any plausible rival ends the note. */
const ATTACK_FRAME_COUNT = 4;
/** Correlation by which a rival must beat the note. */
const SWITCH_MARGIN = 0.15;
/** The same for a subharmonic of an established note, which is usually a sympathetic string. */
const SUBHARMONIC_MARGIN = 0.5;
const ESTABLISHED_FRAME_COUNT = 8;
/** An overtone takes over if the note's other partials add less correlation than this... */
const OVERTONE_MARGIN = 0.04;
/** ...and it is prominent enough that noise cannot be hiding them. */
const OVERTONE_PROMINENCE = 3000;

/** Follows one note from frame to frame, through its decay. */
export interface NoteTracker {
  /** Call once for every frame. The result is an object that the next call overwrites. */
  trackNote(partials: Partials, framesSinceOnset: number): Candidate | null;
  /** The tracked frequency, or 0. */
  getNoteHz(): number;
  reset(): void;
}

function isAudible(note: Candidate, expectedHz: number): boolean {
  return (
    note.correlation >= HOLD_CORRELATION &&
    note.prominence >= HOLD_PROMINENCE &&
    isSameNote(note.frequencyHz, expectedHz)
  );
}

function isBetterNote(rival: Candidate, note: Candidate, isEstablished: boolean): boolean {
  if (isOvertone(rival.frequencyHz, note.frequencyHz)) {
    return (
      rival.prominence > OVERTONE_PROMINENCE &&
      note.correlation < rival.correlation + OVERTONE_MARGIN
    );
  }
  const isResonance = isEstablished && isOvertone(note.frequencyHz, rival.frequencyHz);
  return rival.correlation > note.correlation + (isResonance ? SUBHARMONIC_MARGIN : SWITCH_MARGIN);
}

export function createNoteTracker(): NoteTracker {
  const findBestCandidate = createCandidateSearch();
  const confirmer = createNoteConfirmer();
  const rivalledNote = createCandidate();
  let noteHz = 0;
  let heldFrameCount = 0;
  let missedFrameCount = 0;

  function holdNote(note: Candidate): Candidate {
    noteHz +=
      ((note.frequencyHz - noteHz) * note.prominence) / (note.prominence + FOLLOW_PROMINENCE);
    heldFrameCount++;
    missedFrameCount = 0;
    return note;
  }

  function startNote(note: Candidate): Candidate {
    noteHz = note.frequencyHz;
    heldFrameCount = 0;
    missedFrameCount = 0;
    return note;
  }

  return {
    trackNote(partials, framesSinceOnset) {
      const best = findBestCandidate(partials);
      const isConfirmed = confirmer.confirmCandidate(best, framesSinceOnset);
      if (isSameNote(best.frequencyHz, noteHz)) {
        if (isAudible(best, noteHz)) return holdNote(best);
      } else if (noteHz > 0) {
        correlatePartials(partials, noteHz, rivalledNote);
        const isReplaced =
          framesSinceOnset <= ATTACK_FRAME_COUNT
            ? isPlausibleNote(best)
            : isConfirmed &&
              isBetterNote(best, rivalledNote, heldFrameCount >= ESTABLISHED_FRAME_COUNT);
        if (!isReplaced && isAudible(rivalledNote, noteHz)) return holdNote(rivalledNote);
      }
      if (isConfirmed) return startNote(best);
      if (++missedFrameCount > MAX_MISSED_FRAME_COUNT) noteHz = 0;
      return null;
    },
    getNoteHz: () => noteHz,
    reset() {
      noteHz = 0;
      confirmer.reset();
    },
  };
}
