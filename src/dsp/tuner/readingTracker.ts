import type { TunerReading } from './tunerReading';

/** About 0.14 s. It bridges the detector's gap during a new pluck, so the note does not flicker. */
const MAX_HELD_FRAME_COUNT = 3;

/** About 0.5 s. A pitch that only passes through the green zone does not count as tuned. */
const SETTLED_FRAME_COUNT = 11;

export interface TrackedReading {
  reading: TunerReading | null;
  /** True on the one frame at which the reading has kept its target and direction long enough. */
  hasJustSettled: boolean;
}

export interface ReadingTracker {
  trackReading: (reading: TunerReading | null) => TrackedReading;
}

export function createReadingTracker(): ReadingTracker {
  let lastReading: TunerReading | null = null;
  let missedFrameCount = 0;
  let steadyFrameCount = 0;

  return {
    trackReading(reading) {
      if (reading === null) {
        missedFrameCount += 1;
        if (missedFrameCount > MAX_HELD_FRAME_COUNT) lastReading = null;
        return { reading: lastReading, hasJustSettled: false };
      }
      const isSteady =
        reading.targetHz === lastReading?.targetHz && reading.direction === lastReading.direction;
      steadyFrameCount = isSteady ? steadyFrameCount + 1 : 1;
      missedFrameCount = 0;
      lastReading = reading;
      return { reading, hasJustSettled: steadyFrameCount === SETTLED_FRAME_COUNT };
    },
  };
}
