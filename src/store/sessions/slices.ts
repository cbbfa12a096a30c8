export const SESSIONS_PERSISTED_SLICES = [] as const;
export const SESSIONS_TRANSIENT_SLICES = [] as const;
