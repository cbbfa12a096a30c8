import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '@/src/data/limits';
import { convertHzToPosition } from '@/src/dsp/spectrum/logAxis';
import type { SliderTrack } from '@/src/hooks/generator/useSliderGesture';
import { palette } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

export const TICK_AREA_HEIGHT = 48;
export const LABELED_TICKS_HZ = [MIN_FREQUENCY_HZ, 100, 1000, 10_000];

const LABELED_TICK_HEIGHT = 32;
const TICK_HEIGHT = 16;

/** 20, 30, …, 100, 200, …, 10,000 and 20,000. */
const TICKS_HZ = [10, 100, 1000, 10_000]
  .flatMap((decadeHz) => Array.from({ length: 9 }, (_, index) => (index + 1) * decadeHz))
  .filter((tickHz) => tickHz >= MIN_FREQUENCY_HZ && tickHz <= MAX_FREQUENCY_HZ);

export function computeTickX(tickHz: number, { startX, length }: SliderTrack): number {
  return startX + convertHzToPosition(tickHz) * length;
}

interface SliderTicksProps {
  track: SliderTrack;
  color: PaletteColor;
}

export function SliderTicks({ track, color }: SliderTicksProps): ReactElement {
  const commands = TICKS_HZ.map((tickHz) => {
    const height = LABELED_TICKS_HZ.includes(tickHz) ? LABELED_TICK_HEIGHT : TICK_HEIGHT;
    return `M${computeTickX(tickHz, track).toFixed(1)} ${(TICK_AREA_HEIGHT - height) / 2}v${height}`;
  });
  return (
    <Svg width={2 * track.startX + track.length} height={TICK_AREA_HEIGHT}>
      <Path d={commands.join('')} stroke={palette[color]} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}
