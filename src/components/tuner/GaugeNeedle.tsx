import { BlurMask, Canvas, Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { TunerReadouts } from '@/src/hooks/tuner/useTuner';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import { palette } from '@/src/theme';

import type { PlotSize } from '../ui/PlotArea';

import { getGaugePoint, RADIANS_PER_CENT } from './gaugeGeometry';
import type { GaugeGeometry } from './gaugeGeometry';

const NEEDLE_COLORS = { inTune: palette.inTune, tuneUp: palette.accent, tuneDown: palette.accent };

interface GaugeNeedleProps {
  size: PlotSize;
  geometry: GaugeGeometry;
  needleCents: SharedValue<number>;
  readouts: TunerReadouts;
}

export function GaugeNeedle({
  size,
  geometry,
  needleCents,
  readouts,
}: GaugeNeedleProps): ReactElement {
  const direction = useReadout(readouts, (reading) => reading?.direction);
  const transform = useDerivedValue(() => [{ rotate: needleCents.get() * RADIANS_PER_CENT }]);
  const tip = getGaugePoint(geometry, 0, 5);
  const base = getGaugePoint(geometry, 0, -0.32 * geometry.radius);

  return (
    <Canvas style={size}>
      <Group
        origin={{ x: geometry.centerX, y: geometry.centerY }}
        transform={transform}
        strokeCap="round"
      >
        {direction !== undefined && (
          <Line p1={base} p2={tip} color={NEEDLE_COLORS[direction]} strokeWidth={9}>
            <BlurMask blur={8} />
          </Line>
        )}
        <Line
          p1={base}
          p2={tip}
          color={direction === undefined ? palette.inactive : palette.text}
          strokeWidth={3.5}
        />
      </Group>
    </Canvas>
  );
}
