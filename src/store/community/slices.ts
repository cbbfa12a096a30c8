export const COMMUNITY_PERSISTED_SLICES = [] as const;
export const COMMUNITY_TRANSIENT_SLICES = [] as const;
