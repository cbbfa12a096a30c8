import { isSameNote } from './frequencies';

/** The background is the window this many frames before an onset, which holds none of the note. */
const DELAY_FRAME_COUNT = 2;
/** Per frame: how fast a bin follows the input down when the background sound fades. */
const FALL_RATE = 0.1;
/** If the input holds a smaller share of the background's power, that sound has stopped. */
const MIN_REMAINING_SHARE = 0.35;

/** The spectrum of what sounded before the latest onset: hum, or a string that still rings. */
export interface Background {
  readonly power: Float64Array;
  /** Call once for every frame. */
  update(currentPower: Float64Array): void;
  /** Call at an onset, before `update`. `soundingHz` is the note until now, or 0. */
  capture(soundingHz: number): void;
  /** Undoes `capture` if the note after the onset is the one before it, played again. */
  excludeNote(noteHz: number): void;
  /** Stops treating anything as background until the next `capture`. */
  release(): void;
  /** Also forgets the recent windows. */
  clear(): void;
}

export function createBackground(binCount: number): Background {
  const power = new Float64Array(binCount);
  const powerBeforeCapture = new Float64Array(binCount);
  const history = Array.from({ length: DELAY_FRAME_COUNT }, () => new Float64Array(binCount));
  let oldestIndex = 0;
  let capturedNoteHz = 0;

  function release(): void {
    power.fill(0);
    powerBeforeCapture.fill(0);
  }

  function undoCapture(): void {
    power.set(powerBeforeCapture);
    powerBeforeCapture.fill(0);
  }

  return {
    power,
    update(currentPower) {
      history[oldestIndex].set(currentPower);
      oldestIndex = (oldestIndex + 1) % DELAY_FRAME_COUNT;
      if (followDownward(power, currentPower) < MIN_REMAINING_SHARE) undoCapture();
    },
    capture(soundingHz) {
      powerBeforeCapture.set(power);
      power.set(history[oldestIndex]);
      capturedNoteHz = soundingHz;
    },
    excludeNote(noteHz) {
      if (isSameNote(noteHz, capturedNoteHz)) undoCapture();
      capturedNoteHz = 0;
    },
    release,
    clear() {
      release();
      for (const pastPower of history) pastPower.fill(0);
    },
  };
}

/** Lowers `power` toward `currentPower`, and returns the share of it that `currentPower` contains. */
function followDownward(power: Float64Array, currentPower: Float64Array): number {
  const binCount = power.length;
  let totalPower = 0;
  let missingPower = 0;
  for (let bin = 0; bin < binCount; bin++) {
    totalPower += power[bin];
    const deficit = power[bin] - currentPower[bin];
    if (deficit <= 0) continue;
    missingPower += deficit;
    power[bin] -= FALL_RATE * deficit;
  }
  return totalPower > 0 ? 1 - missingPower / totalPower : 1;
}
