import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { CursorPosition } from '@/src/hooks/analysis/useWaterfall';
import { palette } from '@/src/theme';

import type { PlotSize } from '../ui/PlotArea';

const RING_RADIUS = 11;

interface CrosshairProps extends PlotSize {
  cursor: SharedValue<CursorPosition | null>;
}

/** A ring with four lines that reach the edges of the heatmap from any position. */
export function Crosshair({ cursor, width, height }: CrosshairProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const position = cursor.get();
    const { x, y } = position ?? { x: 0, y: 0 };
    return {
      opacity: position === null ? 0 : 1,
      transform: [{ translateX: x * width }, { translateY: y * height }],
    };
  });
  return (
    <Animated.View style={[styles.origin, positionStyle]}>
      <View style={[styles.line, { left: RING_RADIUS, width }]} />
      <View style={[styles.line, { left: -RING_RADIUS - width, width }]} />
      <View style={[styles.line, { top: RING_RADIUS, height }]} />
      <View style={[styles.line, { top: -RING_RADIUS - height, height }]} />
      <View style={styles.ring} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: -0.5,
    top: -0.5,
    width: 1,
    height: 1,
    opacity: 0.55,
    backgroundColor: palette.text,
  },
  ring: {
    position: 'absolute',
    left: -RING_RADIUS,
    top: -RING_RADIUS,
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderWidth: 2,
    borderColor: palette.text,
    borderRadius: RING_RADIUS,
  },
});
