import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getFigureColor } from '@/src/theme';

const VIEW_WIDTH = 390;
const VIEW_HEIGHT = 100;
const LINE_COUNT = 26;
const POINTS_PER_LOBE = 24;

interface StandingWaveFigureProps {
  /** The number of antinodes. */
  lobeCount: number;
  /** The amplitude at the left edge, as a fraction of the amplitude at the right edge. */
  startAmplitude?: number;
  height: number;
}

function buildLinePath(displacement: number, lobeCount: number, startAmplitude: number): string {
  const pointCount = lobeCount * POINTS_PER_LOBE;
  const points = Array.from({ length: pointCount + 1 }, (_, index) => {
    const position = index / pointCount;
    const amplitude = startAmplitude + (1 - startAmplitude) * position;
    const offset = displacement * amplitude * Math.sin(Math.PI * lobeCount * position);
    return `${(position * VIEW_WIDTH).toFixed(1)} ${((1 - 0.98 * offset) * (VIEW_HEIGHT / 2)).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

/** The app's emblem: a vibrating string drawn at successive instants. It fills the parent's width. */
export function StandingWaveFigure({
  lobeCount,
  startAmplitude = 1,
  height,
}: StandingWaveFigureProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {Array.from({ length: LINE_COUNT }, (_, index) => {
        const position = index / (LINE_COUNT - 1);
        return (
          <Path
            key={index}
            d={buildLinePath(-Math.cos(Math.PI * position), lobeCount, startAmplitude)}
            stroke={getFigureColor(position)}
            strokeWidth={0.7}
            strokeOpacity={0.8}
            vectorEffect="non-scaling-stroke"
            fill="none"
          />
        );
      })}
    </Svg>
  );
}
