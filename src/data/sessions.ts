export const SESSION_KINDS = ['timer', 'binaural', 'breathing', 'resequencer'] as const;
export const SESSION_STATUSES = ['running', 'paused', 'completed', 'cancelled'] as const;

export type SessionKind = (typeof SESSION_KINDS)[number];

export const MIN_SESSION_MINUTES = 1;
export const MAX_SESSION_MINUTES = 180;
export const SESSION_LENGTH_PRESETS_MIN = [5, 10, 15, 20, 30, 45, 60, 90] as const;

/** 0 turns the interval bell off. */
export const BELL_INTERVALS_MIN = [0, 2, 5, 10, 15, 30] as const;
/** 0 turns the slow fade-out off. */
export const FADE_OUT_DURATIONS_SEC = [0, 10, 30, 60, 120] as const;
