/** Just below A0 (27.5 Hz), the lowest piano note. Anything lower is rumble. */
export const MIN_FREQUENCY_HZ = 27;

/** Just above C8 (4186 Hz), the highest piano note. */
export const MAX_FREQUENCY_HZ = 4500;

/** Half a semitone, as a fraction of the frequency. */
const SAME_NOTE_TOLERANCE = 0.03;

/** False if `referenceHz` is 0, which stands for no note. */
export function isSameNote(frequencyHz: number, referenceHz: number): boolean {
  return Math.abs(frequencyHz - referenceHz) < SAME_NOTE_TOLERANCE * referenceHz;
}

/** True if `frequencyHz` is the second or a higher harmonic of `fundamentalHz`. */
export function isOvertone(frequencyHz: number, fundamentalHz: number): boolean {
  const harmonic = Math.round(frequencyHz / fundamentalHz);
  return harmonic >= 2 && isSameNote(frequencyHz, harmonic * fundamentalHz);
}
