import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStreak } from '@/src/hooks/streak/useStreak';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { StreakDay } from '@/src/store/streak/computeStreak';
import { fontFamily, palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { StandingWaveFigure } from '../ui/StandingWaveFigure';
import { Touchable } from '../ui/Touchable';

const DOT_SIZE = 9;
const HEADLINE_HEIGHT = 34;
/** A share of the window's height. A flexing figure would move the favorites when one starts to play. */
const FIGURE_HEIGHT_RATIO = 0.13;

function WeekDots({ days }: { days: StreakDay[] }): ReactElement {
  return (
    <View style={styles.dots}>
      {days.map(({ date, count, isToday }) => (
        <View
          key={date}
          style={[styles.dot, isToday && styles.todayDot, count > 0 && styles.activeDot]}
        />
      ))}
    </View>
  );
}

/** Today's streak and the last seven days, above the app's emblem. */
export function StreakBanner(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormatters();
  const { currentStreak, isTodayActive, lastSevenDays, isLoaded } = useStreak();
  const figureHeight = FIGURE_HEIGHT_RATIO * useWindowDimensions().height;

  const hasStreak = currentStreak > 0;
  const count = formatNumber(currentStreak);
  const unit = t('home.dayStreak', { count: currentStreak });
  const headline = hasStreak ? `${count} ${unit}` : t('home.startStreak');
  const todayStatus = t(isTodayActive ? 'home.todayDone' : 'home.todayOpen');
  const hint = hasStreak ? todayStatus : t('home.startStreakHint');

  // Until the sessions load, the text keeps its space and is invisible, so that nothing shifts.
  return (
    <Touchable
      testID="home-streak"
      aria-label={isLoaded ? `${headline}. ${hint}` : t('common.loading')}
      onPress={() => router.navigate('/streak')}
      style={styles.banner}
    >
      <View style={[styles.summary, !isLoaded && styles.invisible]}>
        <View style={styles.headlineRow}>
          {hasStreak ? (
            <AppText variant="bodyStrong" style={styles.headline}>
              <AppText style={styles.count}>{count}</AppText>
              {` ${unit}`}
            </AppText>
          ) : (
            <AppText variant="heading" style={styles.headline}>
              {headline}
            </AppText>
          )}
          <WeekDots days={lastSevenDays} />
        </View>
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      </View>
      <StandingWaveFigure lobeCount={3} startAmplitude={0.5} height={figureHeight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.md, backgroundColor: palette.plot },
  summary: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xs },
  invisible: { opacity: 0 },
  headlineRow: {
    minHeight: HEADLINE_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  headline: { flexShrink: 1, lineHeight: HEADLINE_HEIGHT },
  count: { fontFamily: fontFamily.monoBold, fontSize: 28, lineHeight: HEADLINE_HEIGHT },
  dots: { flexDirection: 'row', gap: 5, paddingVertical: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: palette.selected,
  },
  todayDot: { borderWidth: 1.5, borderColor: palette.accent, backgroundColor: palette.plot },
  activeDot: { backgroundColor: palette.accent },
});
