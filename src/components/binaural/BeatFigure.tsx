import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';

import type { BinauralBand } from '@/src/data/binauralBands';
import { useAnimationPhase } from '@/src/hooks/playback/useAnimationPhase';
import { getFigureColor, palette } from '@/src/theme';

import { PlotArea } from '../ui/PlotArea';
import type { PlotSize } from '../ui/PlotArea';

import { createBeatPaths } from './beatPaths';

/** The figure is slowed down: drawing a beat at its real rate would flicker at up to 40 Hz. */
const SCROLL_PERIOD_MS = 9000;
const BEAT_CYCLE_COUNTS: Record<BinauralBand, number> = {
  delta: 1,
  theta: 2,
  alpha: 3,
  beta: 4,
  gamma: 6,
};
const MIN_CARRIER_CYCLE_COUNT = 12;
const CARRIER_HZ_PER_CYCLE = 40;

interface BeatFigureProps {
  band: BinauralBand;
  carrierHz: number;
  isPlaying: boolean;
}

function BeatCanvas({
  band,
  carrierHz,
  isPlaying,
  size,
}: BeatFigureProps & { size: PlotSize }): ReactElement {
  const { width } = size;
  const phase = useAnimationPhase(isPlaying, SCROLL_PERIOD_MS);
  const transform = useDerivedValue(() => [{ translateX: -phase.get() * width }]);
  const carrierCycleCount = MIN_CARRIER_CYCLE_COUNT + Math.round(carrierHz / CARRIER_HZ_PER_CYCLE);
  const paths = createBeatPaths({
    ...size,
    carrierCycleCount,
    beatCycleCount: BEAT_CYCLE_COUNTS[band],
  });

  return (
    <Canvas style={size}>
      <Group transform={transform} style="stroke" strokeJoin="round" opacity={isPlaying ? 1 : 0.6}>
        <Path path={paths.left} color={palette.accent} strokeWidth={1.5} />
        {paths.envelopes.map((path, index) => (
          <Path
            key={index}
            path={path}
            color={getFigureColor(index / paths.envelopes.length)}
            strokeWidth={0.7}
          />
        ))}
        <Path path={paths.sum} color={palette.text} strokeWidth={1.25} />
        <Path path={paths.right} color={palette.secondLayer} strokeWidth={1.5} />
      </Group>
    </Canvas>
  );
}

/** The left ear's wave above, the right ear's below, and between them their sum, which beats. */
export function BeatFigure(props: BeatFigureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PlotArea label={t('binaural.figure')} minHeight={120}>
      {(size) => <BeatCanvas {...props} size={size} />}
    </PlotArea>
  );
}
