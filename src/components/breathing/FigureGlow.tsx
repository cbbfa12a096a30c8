import { useId } from 'react';
import type { ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { FIGURE_GRADIENT } from '@/src/theme';

/** A soft ring of light behind the figure's lines, filling its parent. */
export function FigureGlow(): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 2 2">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.25} stopColor={FIGURE_GRADIENT[0]} stopOpacity={0} />
          <Stop offset={0.6} stopColor={FIGURE_GRADIENT[0]} stopOpacity={0.2} />
          <Stop offset={1} stopColor={FIGURE_GRADIENT[2]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
