import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_DISPLAY_LEVEL_DB } from '@/src/dsp/spectrum/levelScale';
import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import { NO_READING } from '@/src/i18n/createFormatters';
import { MAX_FONT_SCALE, palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

/** Column widths at normal text size. They are fixed, so that the bar does not move with the digits. */
const WIDTHS = { title: 98, detail: 48, level: 62 };

interface LevelRowProps {
  title: string;
  detail: string;
  spokenDetail?: string;
  /** Calibrated level, or null for an empty row. */
  levelDb: number | null;
}

/** A frequency, a detail such as its note, and its level as a bar and as a number. */
export function LevelRow({
  title,
  detail,
  spokenDetail = detail,
  levelDb,
}: LevelRowProps): ReactElement {
  const { formatLevel, formatSpokenLevel } = useMeasurementFormatters();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const color = levelDb === null ? 'muted' : 'text';
  const accessibilityProps =
    levelDb === null
      ? { 'aria-hidden': true }
      : {
          accessible: true,
          'aria-label': `${title}, ${spokenDetail}, ${formatSpokenLevel(levelDb)}`,
        };
  return (
    <View testID="level-row" style={styles.row} {...accessibilityProps}>
      <AppText
        variant="value"
        color={color}
        style={[styles.value, { minWidth: scale * WIDTHS.title }]}
      >
        {title}
      </AppText>
      <AppText color="secondary" style={{ minWidth: scale * WIDTHS.detail }}>
        {detail}
      </AppText>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${(100 * (levelDb ?? 0)) / MAX_DISPLAY_LEVEL_DB}%` }]}
        />
      </View>
      <AppText
        variant="value"
        color={color}
        style={[styles.value, styles.level, { minWidth: scale * WIDTHS.level }]}
      >
        {levelDb === null ? NO_READING : `${formatLevel(levelDb)} dB`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  value: { fontSize: 15 },
  level: { textAlign: 'right' },
  track: {
    flexGrow: 1,
    flexBasis: 32,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.raised,
  },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: palette.accent },
});
