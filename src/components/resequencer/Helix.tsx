import { BlurMask, Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import type { DerivedValue } from 'react-native-reanimated';

import { useAnimationPhase } from '@/src/hooks/playback/useAnimationPhase';
import { useOutputLevel } from '@/src/hooks/playback/useOutputLevel';
import { useSoundSetting } from '@/src/hooks/playback/useSoundSetting';
import { useSetting } from '@/src/hooks/useSetting';
import { palette } from '@/src/theme';

import { PlotArea } from '../ui/PlotArea';
import type { PlotSize } from '../ui/PlotArea';

import { createRungPath, createStrandPath } from './helixPaths';
import type { HelixFrame, Strand } from './helixPaths';

const ROTATION_PERIOD_MS = 8000;
const FAR_OPACITY = 0.45;
const GLOW_BLUR = 7;

const HYDROGEN = {
  color: palette.accent,
  phaseOffset: 0,
  turnRatio: 1,
  amplitudeRatio: 1,
  maxDotRadius: 6,
};
const OXYGEN = { ...HYDROGEN, color: palette.secondLayer, phaseOffset: 0.5 };
const PERSONAL = {
  color: palette.text,
  phaseOffset: 0.25,
  turnRatio: 2,
  amplitudeRatio: 0.38,
  maxDotRadius: 3,
};

interface StrandDotsProps {
  color: string;
  strand: Strand;
  side: 'near' | 'far';
  frame: DerivedValue<HelixFrame>;
}

function StrandDots({ color, strand, side, frame }: StrandDotsProps): ReactElement {
  const path = useDerivedValue(() => createStrandPath(frame.get(), strand, side));
  const glowOpacity = useDerivedValue(() => 0.3 + 0.7 * Math.sqrt(frame.get().level));

  if (side === 'far') return <Path path={path} color={color} opacity={FAR_OPACITY} />;
  return (
    <Group color={color}>
      <Path path={path} opacity={glowOpacity}>
        <BlurMask blur={GLOW_BLUR} style="normal" />
      </Path>
      <Path path={path} />
    </Group>
  );
}

function HelixCanvas({ isPlaying, size }: { isPlaying: boolean; size: PlotSize }): ReactElement {
  const { width, height } = size;
  const [personalHz] = useSetting('personalHz');
  const { value: hydrogenLevel } = useSoundSetting('hydrogenLevel');
  const { value: oxygenLevel } = useSoundSetting('oxygenLevel');
  const { value: personalLevel } = useSoundSetting('personalLevel');
  const phase = useAnimationPhase(isPlaying, ROTATION_PERIOD_MS);
  const level = useOutputLevel(isPlaying);
  const frame = useDerivedValue(() => ({ width, height, phase: phase.get(), level: level.get() }));
  const rungs = useDerivedValue(() => createRungPath(frame.get()));

  const layers = [
    ...(personalHz === undefined ? [] : [{ ...PERSONAL, mixLevel: personalLevel }]),
    { ...HYDROGEN, mixLevel: hydrogenLevel },
    { ...OXYGEN, mixLevel: oxygenLevel },
  ];

  return (
    <Canvas style={size}>
      <Path path={rungs} color={palette.raised} style="stroke" strokeWidth={1} />
      {(['far', 'near'] as const).flatMap((side) =>
        layers.map(({ color, maxDotRadius, mixLevel, ...shape }) => (
          <StrandDots
            key={side + color}
            color={color}
            strand={{ ...shape, dotRadius: maxDotRadius * (0.25 + 0.75 * Math.sqrt(mixLevel)) }}
            side={side}
            frame={frame}
          />
        )),
      )}
    </Canvas>
  );
}

/** One strand for each layer. Its dots follow the mix, and the helix pulses with the output level. */
export function Helix({ isPlaying }: { isPlaying: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <PlotArea label={t('resequencer.figure')} minHeight={130}>
      {(size) => <HelixCanvas isPlaying={isPlaying} size={size} />}
    </PlotArea>
  );
}
