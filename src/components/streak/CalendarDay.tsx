import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '@/src/hooks/streak/useIsShortScreen';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { StreakDay } from '@/src/store/streak/computeStreak';
import { palette, radius } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from '../ui/AppText';

const RING_WIDTH = 1.5;

function getColors({ count, isInCurrentStreak }: StreakDay): {
  fill: PaletteColor;
  text: PaletteColor;
} {
  if (isInCurrentStreak) return { fill: 'accent', text: 'onAccent' };
  return count > 0 ? { fill: 'accentDim', text: 'text' } : { fill: 'sheet', text: 'muted' };
}

/** An active day has a dot as well as its color. Today has a ring. */
export function CalendarDay({ day }: { day: StreakDay }): ReactElement {
  const { t } = useTranslation();
  const { localizeDate } = useFormatters();
  const isShort = useIsShortScreen();
  const { count, isToday } = day;
  const date = localizeDate(day.date);
  const colors = getColors(day);
  const dateText = isToday ? t('streak.today') : date.format('LL');
  const countText = count > 0 ? t('streak.sessionCount', { count }) : t('streak.noSessions');

  return (
    <View
      accessible
      role="img"
      aria-label={`${dateText}: ${countText}`}
      style={[styles.ring, isToday && styles.todayRing]}
    >
      <View
        style={[
          styles.cell,
          isShort ? styles.shortCell : styles.squareCell,
          { backgroundColor: palette[colors.fill] },
        ]}
      >
        <AppText
          variant="value"
          color={colors.text}
          maxFontSizeMultiplier={1.5}
          style={styles.number}
        >
          {date.date()}
        </AppText>
        {count > 0 && <View style={[styles.dot, { backgroundColor: palette[colors.text] }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 2,
    borderWidth: RING_WIDTH,
    borderColor: palette.transparent,
    borderRadius: radius.md + 2 + RING_WIDTH,
  },
  todayRing: { borderColor: palette.text },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  squareCell: { aspectRatio: 1 },
  shortCell: { paddingTop: 2, paddingBottom: 6 },
  number: { fontSize: 13, lineHeight: 18 },
  dot: { position: 'absolute', bottom: '12%', width: 3, height: 3, borderRadius: radius.pill },
});
