/** From the quietest level to the loudest, rising in lightness. */
export const HEATMAP_GRADIENT = [
  '#000000',
  '#1b0b3f',
  '#4a0f6b',
  '#8a1f6c',
  '#cc3a4b',
  '#ff6600',
  '#ffb42e',
  '#fff6c8',
] as const;

/** From the bottom of a spectrum bar to its top. */
export const BAR_GRADIENT = ['#e03800', '#ff6600', '#ff9d0f', '#ffcf26', '#fff0a0'] as const;

export const UNLIT_SEGMENT_COLOR = '#161616';
