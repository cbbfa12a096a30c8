export const JOURNAL_PERSISTED_SLICES = [] as const;
