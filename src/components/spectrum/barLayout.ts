import { BAND_COUNT } from '@/src/dsp/spectrum/bands';

import type { PlotSize } from '../ui/PlotArea';

/** The bottom margin holds the frequency and the percentage of each band. */
export const BAR_MARGIN = { top: 30, right: 6, bottom: 44, left: 32 };
export const LEVEL_MARKS_DB = [0, 20, 40, 60, 80, 100];
const MIN_SEGMENT_PITCH = 7;
const MAX_SEGMENT_COUNT = 50;

export interface BarLayout extends PlotSize {
  columnWidth: number;
  segmentCount: number;
  segmentPitch: number;
}

/** Fits the bars into a plot, with as many segments as its height allows. */
export function computeBarLayout(plot: PlotSize): BarLayout {
  const width = plot.width - BAR_MARGIN.left - BAR_MARGIN.right;
  const height = plot.height - BAR_MARGIN.top - BAR_MARGIN.bottom;
  // Every level mark falls between two segments.
  const intervalCount = LEVEL_MARKS_DB.length - 1;
  const fittingCount = intervalCount * Math.floor(height / MIN_SEGMENT_PITCH / intervalCount);
  const segmentCount = Math.min(MAX_SEGMENT_COUNT, fittingCount);
  return {
    width,
    height,
    columnWidth: width / BAND_COUNT,
    segmentCount,
    segmentPitch: height / segmentCount,
  };
}
