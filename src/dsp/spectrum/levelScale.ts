/** Added to dBFS for display. It is the same for every phone, so displayed levels are approximate. */
const CALIBRATION_OFFSET_DB = 94;

/** The level axis of the bars runs from 0 to this calibrated level. */
export const MAX_DISPLAY_LEVEL_DB = 100;

/** `levelDbfs` is relative to a full-scale sine. The result is never negative. */
export function calibrateLevel(levelDbfs: number): number {
  return Math.max(0, levelDbfs + CALIBRATION_OFFSET_DB);
}
