/** Just below A0 (27.5 Hz), the lowest piano note. Anything lower is rumble. */
export const MIN_FREQUENCY_HZ = 26.5;

/** Just above C8 (4186 Hz), the highest piano note. */
export const MAX_FREQUENCY_HZ = 4500;
