import type { BestCandidate } from './candidateSearch';
import { isSameNote } from './frequencies';
import { WINDOW_FRAME_COUNT } from './spectrogram';

/** A candidate below either of these is not a note. */
const MIN_CORRELATION = 0.6;
const MIN_PROMINENCE = 50;
/** A candidate that reaches all of these needs no second frame. */
const CERTAIN_CORRELATION = 0.8;
const CERTAIN_PROMINENCE = 400;
const CERTAIN_LEAD = 0.1;
/** A fainter candidate could be noise, so it must stay within a tighter tolerance for longer. */
const FAINT_PROMINENCE = 250;
const FAINT_TOLERANCE = 0.01;
const FAINT_FRAME_COUNT = 4;
/** The thump of a pluck or hammer suggests subharmonics, so a note needs a lead during the attack. */
const MIN_ATTACK_LEAD = 0.05;
/** One frame after an onset, the window resolves the partials of notes above this frequency. */
const RESOLVED_HZ_PER_FRAME = 60;
/** A partial with this weight may be a loud harmonic whose leakage hides the others for longer. */
const LONE_PARTIAL_WEIGHT = 0.85;
const LONE_PARTIAL_HZ_PER_FRAME = 600;

/** Decides when a new note is reliable enough to show. No reading is better than a wrong one. */
export interface NoteConfirmer {
  /** Call once for every frame. Returns true if `candidate` may be shown. */
  confirmCandidate(candidate: BestCandidate, framesSinceOnset: number): boolean;
  reset(): void;
}

export function isPlausibleNote({ correlation, prominence }: BestCandidate): boolean {
  return correlation >= MIN_CORRELATION && prominence >= MIN_PROMINENCE;
}

/** Whether the part of the window since the onset is long enough to show the note's partials. */
function isResolved({ frequencyHz, dominance }: BestCandidate, framesSinceOnset: number): boolean {
  if (framesSinceOnset >= WINDOW_FRAME_COUNT) return true;
  const minHz = dominance > LONE_PARTIAL_WEIGHT ? LONE_PARTIAL_HZ_PER_FRAME : RESOLVED_HZ_PER_FRAME;
  return frequencyHz * framesSinceOnset >= minHz;
}

function countRequiredFrames(candidate: BestCandidate, framesSinceOnset: number): number {
  const { correlation, prominence, lead } = candidate;
  if (!isResolved(candidate, framesSinceOnset)) return Infinity;
  if (framesSinceOnset <= WINDOW_FRAME_COUNT && lead < MIN_ATTACK_LEAD) return Infinity;
  if (prominence < FAINT_PROMINENCE) return FAINT_FRAME_COUNT;
  const isCertain =
    correlation >= CERTAIN_CORRELATION && prominence >= CERTAIN_PROMINENCE && lead >= CERTAIN_LEAD;
  return isCertain ? 1 : 2;
}

function isRepeated({ frequencyHz, prominence }: BestCandidate, previousHz: number): boolean {
  return prominence < FAINT_PROMINENCE
    ? Math.abs(frequencyHz - previousHz) < FAINT_TOLERANCE * previousHz
    : isSameNote(frequencyHz, previousHz);
}

export function createNoteConfirmer(): NoteConfirmer {
  let previousHz = 0;
  let frameCount = 0;
  return {
    confirmCandidate(candidate, framesSinceOnset) {
      if (!isPlausibleNote(candidate)) frameCount = 0;
      else frameCount = isRepeated(candidate, previousHz) ? frameCount + 1 : 1;
      previousHz = candidate.frequencyHz;
      return frameCount >= countRequiredFrames(candidate, framesSinceOnset);
    },
    reset() {
      frameCount = 0;
    },
  };
}
