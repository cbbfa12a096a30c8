import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';

import { convertOctaveToHz, TRACE_SECONDS } from '@/src/dsp/analyzer/pitchTrace';
import type { PitchTrace } from '@/src/dsp/analyzer/pitchTrace';
import type { AnalyzerReadout } from '@/src/hooks/analysis/useAnalyzer';
import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import { useTracePath } from '@/src/hooks/analysis/useTracePath';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import type { ReadoutChannel } from '@/src/hooks/useReadoutChannel';
import { palette, spacing } from '@/src/theme';

import { AxisLabel } from '../plot/AxisLabel';
import type { PlotSize } from '../ui/PlotArea';

const MARGIN = { top: 14, right: 22, bottom: 34, left: 46 };
const MIN_GRIDLINE_SPACING = 20;
const TIME_MARK_SECONDS = [30, 20, 10];

interface TracePlotProps extends PlotSize {
  trace: PitchTrace;
  readouts: ReadoutChannel<AnalyzerReadout>;
}

/** The 30-second trace. It renders only when its size or its frequency range changes. */
export function TracePlot({ trace, readouts, ...size }: TracePlotProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatAxisHz } = useMeasurementFormatters();
  const minOctave = useReadout(readouts, ({ traceRange }) => traceRange.minOctave);
  const maxOctave = useReadout(readouts, ({ traceRange }) => traceRange.maxOctave);
  const width = size.width - MARGIN.left - MARGIN.right;
  const height = size.height - MARGIN.top - MARGIN.bottom;
  const { path, newestY } = useTracePath(trace, { minOctave, maxOctave, width, height });
  const dotY = useDerivedValue(() => newestY.get() ?? 0);
  const dotOpacity = useDerivedValue(() => (newestY.get() === null ? 0 : 1));

  const octaveHeight = height / (maxOctave - minOctave);
  const octaveStep = Math.ceil(MIN_GRIDLINE_SPACING / octaveHeight);
  const gridlines = Array.from(
    { length: 1 + Math.floor((maxOctave - minOctave) / octaveStep) },
    (_, index) => ({
      text: formatAxisHz(convertOctaveToHz(maxOctave - index * octaveStep)),
      y: MARGIN.top + index * octaveStep * octaveHeight,
    }),
  );
  const timeAxisY = size.height - MARGIN.bottom / 2 + 2;

  return (
    <>
      <Canvas style={size}>
        {gridlines.map(({ text, y }) => (
          <Line
            key={text}
            p1={{ x: MARGIN.left, y }}
            p2={{ x: size.width, y }}
            color={palette.hairline}
            strokeWidth={1}
          />
        ))}
        <Group transform={[{ translateX: MARGIN.left }, { translateY: MARGIN.top }]}>
          <Path
            path={path}
            style="stroke"
            strokeWidth={2}
            strokeCap="round"
            strokeJoin="round"
            color={palette.accent}
          />
          <Group opacity={dotOpacity}>
            <Circle cx={width} cy={dotY} r={10} color={palette.accent} opacity={0.25} />
            <Circle cx={width} cy={dotY} r={4.5} color={palette.text} />
          </Group>
        </Group>
      </Canvas>
      {gridlines.map(({ text, y }) => (
        <AxisLabel key={text} text={text} x={MARGIN.left - spacing.sm} y={y} anchor="end" />
      ))}
      {TIME_MARK_SECONDS.map((seconds) => (
        <AxisLabel
          key={seconds}
          text={t('measure.seconds', { value: formatNumber(-seconds) })}
          x={MARGIN.left + width * (1 - seconds / TRACE_SECONDS)}
          y={timeAxisY}
          anchor={seconds === TRACE_SECONDS ? 'start' : 'center'}
        />
      ))}
      <AxisLabel text={t('analyzer.now')} x={size.width - spacing.md} y={timeAxisY} anchor="end" />
    </>
  );
}
