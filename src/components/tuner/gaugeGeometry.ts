import { GAUGE_RANGE_CENTS } from '@/src/hooks/tuner/useCentsPlotValues';

import type { PlotSize } from '../ui/PlotArea';

const HALF_SWEEP_RADIANS = Math.PI / 3;
export const RADIANS_PER_CENT = HALF_SWEEP_RADIANS / GAUGE_RANGE_CENTS;

/** Room for the scale's labels outside the arc. */
const SIDE_MARGIN = 40;
const TOP_MARGIN = 34;

/** The height of the arc with the note under it, as a multiple of the radius. */
const CONTENT_HEIGHT_RATIO = 1.3;

export interface GaugeGeometry {
  centerX: number;
  centerY: number;
  radius: number;
}

export function computeGaugeGeometry({ width, height }: PlotSize): GaugeGeometry {
  const availableHeight = height - TOP_MARGIN;
  const radius = Math.min(
    (width / 2 - SIDE_MARGIN) / Math.sin(HALF_SWEEP_RADIANS),
    availableHeight / CONTENT_HEIGHT_RATIO,
  );
  const spareHeight = availableHeight - radius * CONTENT_HEIGHT_RATIO;
  return { centerX: width / 2, centerY: TOP_MARGIN + spareHeight / 2 + radius, radius };
}

/** Returns the point at `cents` on the scale, `offset` points outside the arc. */
export function getGaugePoint(
  { centerX, centerY, radius }: GaugeGeometry,
  cents: number,
  offset: number,
): { x: number; y: number } {
  const angle = cents * RADIANS_PER_CENT;
  return {
    x: centerX + (radius + offset) * Math.sin(angle),
    y: centerY - (radius + offset) * Math.cos(angle),
  };
}
