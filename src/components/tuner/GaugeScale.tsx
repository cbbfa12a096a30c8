import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { IN_TUNE_TOLERANCE_CENTS } from '@/src/dsp/tuner/tunerReading';
import { GAUGE_RANGE_CENTS } from '@/src/hooks/tuner/useCentsPlotValues';
import { useFormatters } from '@/src/hooks/useFormatters';
import { palette } from '@/src/theme';

import { AppText } from '../ui/AppText';

import { getGaugePoint } from './gaugeGeometry';
import type { GaugeGeometry } from './gaugeGeometry';

const TICK_STEP_CENTS = 2.5;
const LABELED_CENTS = [-50, -25, 0, 25, 50];
const TICK_CENTS = Array.from(
  { length: (2 * GAUGE_RANGE_CENTS) / TICK_STEP_CENTS + 1 },
  (_, index) => index * TICK_STEP_CENTS - GAUGE_RANGE_CENTS,
);
const MINOR_TICK_LENGTH = 16;
const MAJOR_TICK_LENGTH = 27;
const LABEL_WIDTH = 36;
const LABEL_OFFSET = 17;

function getTickColor(cents: number): string {
  if (Math.abs(cents) <= IN_TUNE_TOLERANCE_CENTS) return palette.inTune;
  return LABELED_CENTS.includes(cents) ? palette.secondary : palette.inactive;
}

/** The static part of the gauge: the in-tune zone, the ticks and their labels. */
export function GaugeScale({ geometry }: { geometry: GaugeGeometry }): ReactElement {
  const { formatSignedNumber } = useFormatters();
  const zoneOffset = -MINOR_TICK_LENGTH / 2;
  const zoneRadius = geometry.radius + zoneOffset;
  const zoneStart = getGaugePoint(geometry, -IN_TUNE_TOLERANCE_CENTS, zoneOffset);
  const zoneEnd = getGaugePoint(geometry, IN_TUNE_TOLERANCE_CENTS, zoneOffset);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path
          d={`M${zoneStart.x} ${zoneStart.y} A${zoneRadius} ${zoneRadius} 0 0 1 ${zoneEnd.x} ${zoneEnd.y}`}
          stroke={palette.inTuneSurface}
          strokeWidth={MINOR_TICK_LENGTH}
          fill="none"
        />
        {TICK_CENTS.map((cents) => {
          const length = LABELED_CENTS.includes(cents) ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH;
          const outer = getGaugePoint(geometry, cents, 0);
          const inner = getGaugePoint(geometry, cents, -length);
          return (
            <Line
              key={cents}
              x1={outer.x}
              y1={outer.y}
              x2={inner.x}
              y2={inner.y}
              stroke={getTickColor(cents)}
              strokeWidth={2}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      {LABELED_CENTS.map((cents) => {
        const { x, y } = getGaugePoint(geometry, cents, LABEL_OFFSET);
        return (
          <AppText
            key={cents}
            variant="axis"
            color="muted"
            isCentered
            style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - 7 }]}
          >
            {formatSignedNumber(cents)}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
});
