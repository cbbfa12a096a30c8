/** Audio output, headphone detection and lock-screen controls. */
export type AudioServices = Record<never, never>;
