import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import { MIN_TOUCH_SIZE, palette, spacing } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from './AppText';

const VOICEOVER_STEP_PERCENT = 5;

interface PercentSliderProps {
  label: string;
  /** Follows the label and keeps its letter case, for a unit such as Hz. */
  detail?: string;
  /** The color of a legend dot before the label. */
  legendColor?: PaletteColor;
  /** From 0 to 1. */
  value: number;
  onChange: (value: number) => void;
}

export function PercentSlider({
  label,
  detail,
  legendColor,
  value,
  onChange,
}: PercentSliderProps): ReactElement {
  const { formatPercent } = useFormatters();
  const percent = Math.round(value * 100);

  // On iOS the library's view hides its UISlider from VoiceOver and cannot be adjusted itself.
  // An accessible parent takes over its label and supplies the value and the actions.
  const voiceOverProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-valuetext': formatPercent(value),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const step = actionName === 'increment' ? VOICEOVER_STEP_PERCENT : -VOICEOVER_STEP_PERCENT;
      onChange(Math.min(100, Math.max(0, percent + step)) / 100);
    },
  };

  return (
    <View>
      <View aria-hidden style={styles.header}>
        {legendColor !== undefined && (
          <View style={[styles.dot, { backgroundColor: palette[legendColor] }]} />
        )}
        <AppText variant="overline" color="muted" style={styles.label}>
          {label}
          {detail !== undefined && (
            <AppText
              variant="overline"
              color="muted"
              style={styles.detail}
            >{` · ${detail}`}</AppText>
          )}
        </AppText>
        <AppText variant="value" color="accent">
          {formatPercent(value)}
        </AppText>
      </View>
      <View {...(Platform.OS === 'ios' && voiceOverProps)}>
        <Slider
          accessibilityLabel={label}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          value={percent}
          onValueChange={(newPercent) => onChange(Math.round(newPercent) / 100)}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.selected}
          thumbTintColor={palette.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flex: 1 },
  detail: { textTransform: 'none' },
  slider: { height: MIN_TOUCH_SIZE, marginTop: -spacing.xs },
});
