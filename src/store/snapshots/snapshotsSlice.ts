import { z } from 'zod';

import { BAND_COUNT } from '@/src/dsp/spectrum/bands';

import { createCollectionSlice } from '../persistence/createCollectionSlice';

export const MAX_SNAPSHOT_LABEL_LENGTH = 60;
export const MAX_SNAPSHOT_NOTE_LENGTH = 2000;

const snapshotSchema = z.object({
  id: z.string(),
  takenAt: z.iso.datetime(),
  bandsDb: z.array(z.number()).length(BAND_COUNT),
  bandsPct: z.array(z.number()).length(BAND_COUNT),
  /** Null for a snapshot of silence. */
  peakHz: z.number().nullable(),
  /** Empty until the user names the snapshot, so that the default name follows the language. */
  label: z.string(),
  note: z.string(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export const snapshotsSlice = createCollectionSlice({
  name: 'snapshots',
  schema: snapshotSchema,
  loadPhase: 'deferred',
  getTimestamp: (snapshot) => snapshot.takenAt,
});

export const {
  saveRecord: saveSnapshot,
  removeRecord: removeSnapshot,
  selectAll: selectSnapshots,
  selectById: selectSnapshotById,
  selectIsLoaded: selectAreSnapshotsLoaded,
} = snapshotsSlice;
