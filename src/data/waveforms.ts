export const WAVEFORMS = ['sine', 'square', 'triangle'] as const;

export type Waveform = (typeof WAVEFORMS)[number];
