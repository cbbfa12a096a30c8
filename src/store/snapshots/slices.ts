import { snapshotsSlice } from './snapshotsSlice';

export const SNAPSHOTS_PERSISTED_SLICES = [snapshotsSlice] as const;
