import { Canvas, Group, LinearGradient, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { DerivedValue } from 'react-native-reanimated';

import { BAND_CENTERS_HZ } from '@/src/dsp/spectrum/bands';
import { MAX_DISPLAY_LEVEL_DB } from '@/src/dsp/spectrum/levelScale';
import type { BarLevels } from '@/src/hooks/analysis/useSpectrum';
import { palette } from '@/src/theme';
import { BAR_GRADIENT, UNLIT_SEGMENT_COLOR } from '@/src/theme/plotColors';

import type { BarLayout } from './barLayout';
import { SegmentMask } from './SegmentMask';

interface LedBarsProps {
  bars: DerivedValue<BarLevels>;
  layout: BarLayout;
}

/** The top edge of the highest segment that `levelDb` lights. */
function computeTopY(levelDb: number, { height, segmentCount, segmentPitch }: BarLayout): number {
  'worklet';
  return (
    height - segmentPitch * Math.round(segmentCount * Math.min(1, levelDb / MAX_DISPLAY_LEVEL_DB))
  );
}

function Bar({ bars, layout, band }: LedBarsProps & { band: number }): ReactElement {
  const { height, columnWidth, segmentPitch } = layout;
  const x = band * columnWidth;
  const barY = useDerivedValue(() => computeTopY(bars.get().levelsDb[band], layout));
  const markerY = useDerivedValue(() => computeTopY(bars.get().heldLevelsDb[band], layout));
  return (
    <>
      <Rect x={x} y={barY} width={columnWidth} height={height}>
        <LinearGradient start={{ x, y: height }} end={{ x, y: 0 }} colors={[...BAR_GRADIENT]} />
      </Rect>
      <Rect x={x} y={markerY} width={columnWidth} height={segmentPitch} color={palette.text} />
    </>
  );
}

export function LedBars({ bars, layout }: LedBarsProps): ReactElement {
  const { width, height } = layout;
  return (
    <>
      <Canvas style={{ width, height }}>
        {/* Inset, so that no color shows at the antialiased edge of the mask. */}
        <Group clip={{ x: 1, y: 1, width: width - 2, height: height - 2 }}>
          <Rect x={0} y={0} width={width} height={height} color={UNLIT_SEGMENT_COLOR} />
          {BAND_CENTERS_HZ.map((centerHz, band) => (
            <Bar key={centerHz} bars={bars} layout={layout} band={band} />
          ))}
        </Group>
      </Canvas>
      <SegmentMask layout={layout} />
    </>
  );
}
