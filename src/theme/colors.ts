export const palette = {
  plot: '#000000',
  background: '#0a0a0a',
  sheet: '#111111',
  surface: '#1a1a1a',
  raised: '#2a2a2a',
  selected: '#353535',
  hairline: '#1f1f1f',
  /** Unlit marks of a scale. Never text. */
  inactive: '#44444c',
  scrim: '#000000b3',
  transparent: '#00000000',

  text: '#ffffff',
  secondary: '#9999aa',
  muted: '#8888a0',
  onAccent: '#000000',

  accent: '#ff6600',
  accentSurface: '#27160a',
  accentDim: '#5a2808',
  /** Green means "in tune" and nothing else. */
  inTune: '#4ade80',
  inTuneSurface: '#0f2a19',
  warning: '#ffaa00',
  warningSurface: '#261c08',
  error: '#ff5555',
  errorSurface: '#2a1111',
  /** Oxygen, and the right ear. */
  secondLayer: '#00d4ff',
} as const;

export type PaletteColor = keyof typeof palette;

/** Hue 345 to 40 at full saturation. */
export const FIGURE_GRADIENT = ['#ff1a53', '#ff3d1f', '#ff7a1a', '#ffb31a'] as const;

const FIGURE_START_HUE = 345;
const FIGURE_HUE_RANGE = 55;

/** Returns the color of the figure gradient at `position`, from 0 (red) to 1 (amber). */
export function getFigureColor(position: number): string {
  const hue = Math.round(FIGURE_START_HUE + FIGURE_HUE_RANGE * position) % 360;
  return `hsl(${hue}, 100%, 55%)`;
}
