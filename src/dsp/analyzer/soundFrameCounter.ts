import { MIN_LEVEL_DB, SILENCE_THRESHOLD_DBFS } from '../level';

/** A frame this much louder than the recent ones starts a new sound. */
const ONSET_RISE_DB = 6;
/** Slow enough to bridge the dips of a beating bowl. */
const RELEASE_DB_PER_FRAME = 0.5;

/** Returns a function that takes each frame's level and counts the frames of the current sound. */
export function createSoundFrameCounter(): (levelDbfs: number) => number {
  let recentLevelDbfs = MIN_LEVEL_DB;
  let frameCount = 0;
  return (levelDbfs) => {
    if (levelDbfs > recentLevelDbfs + ONSET_RISE_DB) frameCount = 0;
    recentLevelDbfs = Math.max(levelDbfs, recentLevelDbfs - RELEASE_DB_PER_FRAME);
    frameCount = levelDbfs < SILENCE_THRESHOLD_DBFS ? 0 : frameCount + 1;
    return frameCount;
  };
}
