import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BAND_COUNT } from '@/src/dsp/spectrum/bands';
import { palette } from '@/src/theme';

import type { BarLayout } from './barLayout';

const COLUMN_GAP = 4;
const SEGMENT_GAP = 2.5;
const CORNER_RADIUS = 1.5;

function createMaskPath({
  width,
  height,
  columnWidth,
  segmentCount,
  segmentPitch,
}: BarLayout): string {
  const r = CORNER_RADIUS;
  const run = columnWidth - COLUMN_GAP - 2 * r;
  const rise = segmentPitch - SEGMENT_GAP - 2 * r;
  const outline = `h${run}q${r} 0 ${r} ${r}v${rise}q0 ${r} ${-r} ${r}h${-run}q${-r} 0 ${-r} ${-r}v${-rise}q0 ${-r} ${r} ${-r}z`;
  const holes = Array.from({ length: BAND_COUNT * segmentCount }, (_, index) => {
    const x = (index % BAND_COUNT) * columnWidth + COLUMN_GAP / 2 + r;
    const y = Math.floor(index / BAND_COUNT) * segmentPitch + SEGMENT_GAP / 2;
    return `M${x} ${y}${outline}`;
  });
  return `M0 0H${width}V${height}H0z${holes.join('')}`;
}

/** A black sheet with a hole for each LED. It is drawn once, so a frame redraws only plain rectangles. */
export function SegmentMask({ layout }: { layout: BarLayout }): ReactElement {
  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      <Path d={createMaskPath(layout)} fill={palette.plot} fillRule="evenodd" />
    </Svg>
  );
}
