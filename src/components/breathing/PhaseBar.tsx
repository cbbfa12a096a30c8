import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { DerivedValue } from 'react-native-reanimated';

import type { BreathingPattern } from '@/src/data/breathingPatterns';
import type { BreathingPosition } from '@/src/store/breathing/breathingPosition';
import { palette, radius, spacing } from '@/src/theme';

interface PhaseFillProps {
  index: number;
  position: DerivedValue<BreathingPosition>;
}

function PhaseFill({ index, position }: PhaseFillProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { phaseIndex, phaseProgress } = position.get();
    const scaleX = Math.min(1, Math.max(0, phaseIndex + phaseProgress - index));
    return { transform: [{ scaleX }] };
  });
  return <Animated.View style={[styles.fill, animatedStyle]} />;
}

interface PhaseBarProps {
  pattern: BreathingPattern;
  position: DerivedValue<BreathingPosition>;
}

/** The progress of one cycle, with a segment for each phase in proportion to its duration. */
export function PhaseBar({ pattern, position }: PhaseBarProps): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {pattern.map(({ kind, durationSec }, index) => (
        <View key={kind} style={[styles.segment, { flex: durationSec }]}>
          <PhaseFill index={index} position={position} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.selected,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: palette.accent },
});
