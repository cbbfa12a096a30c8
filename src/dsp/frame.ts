/** Samples in one microphone frame. Frames are consecutive and do not overlap. */
export const FRAME_SIZE = 2048;
