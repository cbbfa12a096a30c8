import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getFigureColor } from '@/src/theme';

const VIEW_RADIUS = 100;
const RING_COUNT = 44;
const LOBE_COUNT = 7;
const POINT_COUNT = LOBE_COUNT * 20;
const INNER_RADIUS = 54;
const OUTER_RADIUS = 91;
/** The height of a lobe as a fraction of its ring's radius, on the inner and the outer ring. */
const INNER_AMPLITUDE = 0.04;
const OUTER_AMPLITUDE = 0.09;
/** The lobes' phase advances by this much from the inner ring to the outer one. */
const TWIST_RADIANS = 4.4;

/** `position` is 0 for the inner ring and 1 for the outer one. */
function buildRingPath(position: number): string {
  const meanRadius = INNER_RADIUS + (OUTER_RADIUS - INNER_RADIUS) * position;
  const amplitude = INNER_AMPLITUDE + (OUTER_AMPLITUDE - INNER_AMPLITUDE) * position;
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / POINT_COUNT;
    const radius =
      meanRadius * (1 + amplitude * Math.sin(LOBE_COUNT * angle + TWIST_RADIANS * position));
    return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

/** Draws the even or the odd rings of the figure, filling its parent. */
export function RingLayer({ parity }: { parity: 0 | 1 }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-VIEW_RADIUS} ${-VIEW_RADIUS} ${2 * VIEW_RADIUS} ${2 * VIEW_RADIUS}`}
    >
      {Array.from({ length: RING_COUNT / 2 }, (_, index) => {
        const position = (2 * index + parity) / (RING_COUNT - 1);
        return (
          <Path
            key={index}
            d={buildRingPath(position)}
            stroke={getFigureColor(position)}
            strokeWidth={0.34}
            strokeOpacity={0.9 - 0.2 * position}
            fill="none"
          />
        );
      })}
    </Svg>
  );
}
