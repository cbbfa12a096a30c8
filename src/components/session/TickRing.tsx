import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { getFigureColor, palette, spacing } from '@/src/theme';

import { PlotArea } from '../ui/PlotArea';

export const TICK_COUNT = 120;
const TICKS_PER_MAJOR = 10;
const MAX_DIAMETER = 340;

interface TicksProps {
  litCount: number;
  isDimmed: boolean;
}

function Ticks({ diameter, litCount, isDimmed }: TicksProps & { diameter: number }): ReactElement {
  const center = diameter / 2;
  return (
    <Svg aria-hidden width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
      {Array.from({ length: TICK_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / TICK_COUNT;
        const outerRadius = center - 2;
        const innerRadius = outerRadius * (index % TICKS_PER_MAJOR === 0 ? 0.865 : 0.91);
        const isLit = index < litCount;
        return (
          <Line
            key={index}
            x1={center + innerRadius * Math.sin(angle)}
            y1={center - innerRadius * Math.cos(angle)}
            x2={center + outerRadius * Math.sin(angle)}
            y2={center - outerRadius * Math.cos(angle)}
            stroke={isLit ? getFigureColor(index / litCount) : palette.raised}
            strokeOpacity={isLit && isDimmed ? 0.45 : 1}
            strokeWidth={diameter / 150}
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
}

/** A dial that takes the height left over. `children` draws its center for the given diameter. */
export function TickRing({
  litCount,
  isDimmed,
  children,
}: TicksProps & { children: (diameter: number) => ReactNode }): ReactElement {
  return (
    <PlotArea minHeight={200} style={styles.area}>
      {({ width, height }) => {
        const diameter = Math.min(MAX_DIAMETER, width - 2 * spacing.xxl, height - spacing.xl);
        return (
          <View style={[styles.centered, StyleSheet.absoluteFill]}>
            <View
              style={[
                styles.centered,
                { width: diameter, height: diameter, padding: diameter * 0.1 },
              ]}
            >
              <Ticks diameter={diameter} litCount={litCount} isDimmed={isDimmed} />
              {children(diameter)}
            </View>
          </View>
        );
      }}
    </PlotArea>
  );
}

const styles = StyleSheet.create({
  area: { backgroundColor: palette.background },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
