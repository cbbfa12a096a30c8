export const SNAPSHOTS_PERSISTED_SLICES = [] as const;
