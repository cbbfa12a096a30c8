/** From the quietest level to the loudest, rising in lightness. */
export const HEATMAP_GRADIENT = [
  '#000000',
  '#0d0622',
  '#260b4d',
  '#5c126e',
  '#a32a60',
  '#e8502c',
  '#ff8a0a',
  '#ffc947',
  '#fff6c8',
] as const;

/** From the bottom of a spectrum bar to its top. */
export const BAR_GRADIENT = ['#e03800', '#ff6600', '#ff9d0f', '#ffcf26', '#fff0a0'] as const;

export const UNLIT_SEGMENT_COLOR = '#161616';
