import { Canvas, LinearGradient, Path, Skia, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { Waveform } from '@/src/data/waveforms';
import { useAnimationPhase } from '@/src/hooks/playback/useAnimationPhase';
import { palette } from '@/src/theme';

import type { PlotSize } from '../ui/PlotArea';

const SINE_VERTEX_COUNT = 64;
const SCROLL_PERIOD_MS = 1200;
/** The number of cycles across the plot at 20 Hz and at 20 kHz. */
const MIN_CYCLE_COUNT = 1;
const MAX_CYCLE_COUNT = 12;
const GRID_COLUMN_COUNT = 8;
const GRID_ROW_COUNT = 4;
const FILL_COLORS = [palette.accentDim, palette.transparent, palette.accentDim];

/** One cycle of each waveform, as [phase, value] pairs. */
const CYCLE_VERTICES: Record<Waveform, number[][]> = {
  sine: Array.from({ length: SINE_VERTEX_COUNT }, (_, index) => [
    index / SINE_VERTEX_COUNT,
    Math.sin((2 * Math.PI * index) / SINE_VERTEX_COUNT),
  ]),
  square: [
    [0, 1],
    [0.5, 1],
    [0.5, -1],
    [1, -1],
  ],
  triangle: [
    [0.25, 1],
    [0.75, -1],
  ],
};

function buildGridPath({ width, height }: PlotSize): string {
  const columns = Array.from(
    { length: GRID_COLUMN_COUNT - 1 },
    (_, index) => `M${(width * (index + 1)) / GRID_COLUMN_COUNT} 0V${height}`,
  );
  const rows = Array.from(
    { length: GRID_ROW_COUNT - 1 },
    (_, index) => `M0 ${(height * (index + 1)) / GRID_ROW_COUNT}H${width}`,
  );
  return [...columns, ...rows].join('');
}

export interface WaveformCanvasProps {
  waveform: Waveform;
  /** The slider's position, which sets the number of cycles. */
  position: SharedValue<number>;
  isPlaying: boolean;
}

/** Draws the wave around the plot's center, and scrolls it while the tone plays. */
export function WaveformCanvas({
  waveform,
  position,
  isPlaying,
  size,
}: WaveformCanvasProps & { size: PlotSize }): ReactElement {
  const scrollPhase = useAnimationPhase(isPlaying, SCROLL_PERIOD_MS);
  const vertices = CYCLE_VERTICES[waveform];
  const { width, height } = size;
  const centerY = height / 2;
  const amplitude = Math.min(0.8 * centerY, width / 4);

  // Both ends lie on the center line outside the canvas, so one path serves as stroke and fill.
  const wave = useDerivedValue(() => {
    const cycleCount = MIN_CYCLE_COUNT * (MAX_CYCLE_COUNT / MIN_CYCLE_COUNT) ** position.get();
    const wavelength = width / cycleCount;
    const originX = width / 2 - scrollPhase.get() * wavelength;
    const lastCycle = Math.ceil(cycleCount / 2) + 1;
    const builder = Skia.PathBuilder.Make();
    builder.moveTo(originX - lastCycle * wavelength, centerY);
    for (let cycle = -lastCycle; cycle <= lastCycle; cycle++) {
      for (const vertex of vertices)
        builder.lineTo(originX + (cycle + vertex[0]) * wavelength, centerY - vertex[1] * amplitude);
    }
    builder.lineTo(originX + (lastCycle + 1) * wavelength, centerY);
    return builder.build();
  });

  return (
    <Canvas style={size}>
      <Path path={buildGridPath(size)} color={palette.hairline} style="stroke" strokeWidth={1} />
      <Path path={wave} opacity={isPlaying ? 1 : 0.5}>
        <LinearGradient
          start={vec(0, centerY - amplitude)}
          end={vec(0, centerY + amplitude)}
          colors={FILL_COLORS}
        />
      </Path>
      <Path
        path={wave}
        color={palette.accent}
        style="stroke"
        strokeWidth={2.5}
        strokeJoin="round"
      />
    </Canvas>
  );
}
