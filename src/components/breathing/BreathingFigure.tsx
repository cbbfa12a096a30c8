import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import type { DerivedValue } from 'react-native-reanimated';

import { palette, spacing } from '@/src/theme';

import { PlotArea } from '../ui/PlotArea';

import { FigureGlow } from './FigureGlow';
import { RingLayer } from './RingLayer';

const MAX_DIAMETER = 380;
const EMPTY_SCALE = 0.6;
/** With empty lungs the odd rings are turned against the even ones, which weaves the lines. */
const EMPTY_WEAVE_DEGREES = 14;
const REDUCED_MOTION_EMPTY_OPACITY = 0.3;

export interface FigurePose {
  /** 0 for empty lungs, 1 for full lungs. */
  expansion: number;
  rotationDegrees: number;
}

interface BreathingFigureProps {
  pose: DerivedValue<FigurePose>;
  isDimmed?: boolean;
  /** Draws the center for the given diameter. */
  children: (diameter: number) => ReactNode;
}

/**
 * Three layers that are drawn once. A frame changes only their transforms and opacity, so the UI
 * thread strokes no path. Under Reduce Motion the figure holds still and brightens with the breath.
 */
export function BreathingFigure({
  pose,
  isDimmed = false,
  children,
}: BreathingFigureProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  const figureStyle = useAnimatedStyle(() => {
    const { expansion, rotationDegrees } = pose.get();
    if (isMotionReduced) {
      return {
        opacity: REDUCED_MOTION_EMPTY_OPACITY + (1 - REDUCED_MOTION_EMPTY_OPACITY) * expansion,
      };
    }
    const scale = EMPTY_SCALE + (1 - EMPTY_SCALE) * expansion;
    return { transform: [{ scale }, { rotate: `${rotationDegrees}deg` }] };
  });
  const weaveStyle = useAnimatedStyle(() => {
    const weaveDegrees = isMotionReduced ? 0 : EMPTY_WEAVE_DEGREES * (1 - pose.get().expansion);
    return { transform: [{ rotate: `${weaveDegrees}deg` }] };
  });
  const glowStyle = useAnimatedStyle(() => ({ opacity: pose.get().expansion }));

  return (
    <PlotArea minHeight={180} style={styles.area}>
      {({ width, height }) => {
        const diameter = Math.min(MAX_DIAMETER, width - spacing.xxl, height - spacing.sm);
        return (
          <View style={styles.centered}>
            <View aria-hidden style={[styles.centered, isDimmed && styles.dimmed]}>
              <Animated.View
                testID="breathing-figure"
                style={[{ width: diameter, height: diameter }, figureStyle]}
              >
                <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
                  <FigureGlow />
                </Animated.View>
                <View style={StyleSheet.absoluteFill}>
                  <RingLayer parity={0} />
                </View>
                <Animated.View style={[StyleSheet.absoluteFill, weaveStyle]}>
                  <RingLayer parity={1} />
                </Animated.View>
              </Animated.View>
            </View>
            {children(diameter)}
          </View>
        );
      }}
    </PlotArea>
  );
}

const styles = StyleSheet.create({
  area: { backgroundColor: palette.background },
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.45 },
});
