const HOLD_SECONDS = 1.5;
const FALL_DB_PER_SECOND = 30;

export interface PeakHold {
  readonly levelsDb: Float64Array;
  /** Advances by one frame. */
  update(levelsDb: Float64Array): void;
}

/** Holds the highest level of each band for 1.5 s, then lets it fall to the current level. */
export function createPeakHold(bandCount: number, frameSeconds: number): PeakHold {
  const heldLevelsDb = new Float64Array(bandCount);
  const agesSeconds = new Float64Array(bandCount);
  return {
    levelsDb: heldLevelsDb,
    update(levelsDb) {
      for (let band = 0; band < bandCount; band++) {
        agesSeconds[band] += frameSeconds;
        if (agesSeconds[band] > HOLD_SECONDS) {
          heldLevelsDb[band] -= FALL_DB_PER_SECOND * frameSeconds;
        }
        if (levelsDb[band] >= heldLevelsDb[band]) {
          heldLevelsDb[band] = levelsDb[band];
          agesSeconds[band] = 0;
        }
      }
    },
  };
}
