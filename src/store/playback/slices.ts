export const PLAYBACK_PERSISTED_SLICES = [] as const;
export const PLAYBACK_TRANSIENT_SLICES = [] as const;
