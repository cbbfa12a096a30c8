import type { PaletteColor } from '@/src/theme';

export const DRAWING_WIDTH = 56;
export const DRAWING_HEIGHT = 36;

const CENTER_X = DRAWING_WIDTH / 2;
const CENTER_Y = DRAWING_HEIGHT / 2;
const CURVE_MARGIN = 3;
const CURVE_POINT_COUNT = 80;

export interface Stroke {
  /** SVG path data. */
  path: string;
  /** The accent color by default. */
  color?: PaletteColor;
  width?: number;
  opacity?: number;
}

/** Plots `getY` across the drawing, for a `position` from 0 to 1. */
function buildCurve(getY: (position: number) => number): string {
  const points = Array.from({ length: CURVE_POINT_COUNT + 1 }, (_, index) => {
    const position = index / CURVE_POINT_COUNT;
    const x = CURVE_MARGIN + position * (DRAWING_WIDTH - 2 * CURVE_MARGIN);
    return `${x.toFixed(2)} ${getY(position).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

function buildSine(centerY: number, amplitude: number, cycleCount: number): string {
  return buildCurve(
    (position) => centerY - amplitude * Math.sin(2 * Math.PI * cycleCount * position),
  );
}

function buildCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${CENTER_X - radius} ${CENTER_Y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function buildRidge(rowIndex: number): Stroke {
  const peakPosition = 0.34 + 0.06 * rowIndex;
  return {
    path: buildCurve(
      (position) => 12 + 5 * rowIndex - 9 * Math.exp(-(((position - peakPosition) / 0.1) ** 2)),
    ),
    width: 1.3,
    opacity: 1 - 0.18 * rowIndex,
  };
}

export const TOOL_DRAWINGS = {
  tuner: [{ path: 'M5 30a23 23 0 0 1 46 0' }, { path: 'M28 30l8 -17', color: 'text' }],
  generator: [
    {
      path: buildCurve(
        (position) =>
          CENTER_Y - 13 * Math.sin(2 * Math.PI * (1.2 * position + 2.3 * position ** 2)),
      ),
    },
  ],
  analyzer: [
    { path: 'M4 27C11 15 16 17 22 22S33 26 38 16 46 7 51 10' },
    { path: 'M51 10h0.01', color: 'text', width: 6 },
  ],
  spectrum: [
    { path: 'M10 32V23M16 32V14M22 32V5M28 32V17M34 32V11M40 32V20M46 32V26', width: 2.6 },
  ],
  waterfall: [0, 1, 2, 3, 4].map(buildRidge),
  binaural: [{ path: buildSine(10, 5.5, 3) }, { path: buildSine(26, 5.5, 4), color: 'text' }],
  resequencer: [
    { path: 'M9 10v16M14 10v16M25.5 10v16M30.5 10v16M42 10v16M47 10v16', color: 'inactive' },
    { path: buildSine(CENTER_Y, -12, 1.5) },
    { path: buildSine(CENTER_Y, 12, 1.5), color: 'text' },
  ],
  timer: [
    { path: buildCircle(15), color: 'inactive' },
    { path: 'M28 3a15 15 0 1 1 -15 15' },
    { path: 'M28 18V9', color: 'text' },
  ],
  breathing: [
    { path: buildCircle(16), opacity: 0.35 },
    { path: buildCircle(10.5), opacity: 0.65 },
    { path: buildCircle(5) },
  ],
} satisfies Record<string, Stroke[]>;

export type ToolName = keyof typeof TOOL_DRAWINGS;
