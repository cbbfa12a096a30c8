import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DailyCount } from '@/src/api/generated';
import { useFormatters } from '@/src/hooks/useFormatters';
import { getFigureColor, palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

const PLOT_HEIGHT = 112;
const AXIS_LABEL_HEIGHT = 14;

/** Returns a round number at or above `peak`, whose half is an integer. */
function computeAxisMaximum(peak: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(peak / 4)));
  return Math.max(step, step * Math.ceil(peak / step));
}

interface DailyChartProps {
  title: string;
  /** Oldest first, ending today. */
  days: DailyCount[];
}

export function DailyChart({ title, days }: DailyChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatters();
  const counts = days.map(({ count }) => count);
  const peak = Math.max(0, ...counts);
  const axisMaximum = computeAxisMaximum(peak);
  const summary = t('admin.chartSummary', {
    average: formatNumber(counts.reduce((sum, count) => sum + count, 0) / counts.length, 1),
    peak: formatNumber(peak),
  });

  return (
    <View accessible role="img" aria-label={`${title}. ${summary}`} style={styles.chart}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {summary}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.countAxis}>
          {[axisMaximum, axisMaximum / 2, 0].map((count) => (
            <AppText key={count} variant="axis" color="muted">
              {formatNumber(count)}
            </AppText>
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View style={styles.plot}>
            <View style={styles.middleLine} />
            {days.map(({ day, count }) => (
              <View
                key={day}
                style={[
                  styles.bar,
                  {
                    height: (PLOT_HEIGHT * count) / axisMaximum,
                    backgroundColor: getFigureColor(0.35 + (0.65 * count) / axisMaximum),
                  },
                ]}
              />
            ))}
          </View>
          <View style={styles.dayAxis}>
            <AppText variant="axis" color="muted">
              {formatDate(days[0]?.day)}
            </AppText>
            <AppText variant="axis" color="muted">
              {t('admin.today')}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.lg, padding: SCREEN_PADDING, backgroundColor: palette.plot },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  body: { flexDirection: 'row', gap: spacing.sm },
  countAxis: {
    minWidth: 24,
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1, gap: spacing.sm },
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  middleLine: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 1,
    backgroundColor: palette.hairline,
  },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  dayAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
