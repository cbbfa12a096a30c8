import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import { MIN_TOUCH_SIZE, palette, spacing } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from './AppText';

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
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flex: 1 },
  detail: { textTransform: 'none' },
  slider: { height: MIN_TOUCH_SIZE, marginTop: -spacing.xs },
});
