import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import type { StreakDay } from '@/src/store/streak/computeStreak';
import { spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

import { CalendarDay } from './CalendarDay';

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** `days` are consecutive, oldest first. Weeks start on the first weekday of the app's language. */
export function StreakCalendar({ days }: { days: StreakDay[] }): ReactElement {
  const { localizeDate } = useFormatters();
  const firstDate = days[0].date;
  const leadingCellCount = localizeDate(firstDate).weekday();
  const rowCount = Math.ceil((leadingCellCount + days.length) / COLUMN_INDEXES.length);

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.row}>
        {COLUMN_INDEXES.map((columnIndex) => (
          <AppText
            key={columnIndex}
            variant="label"
            color="muted"
            maxFontSizeMultiplier={1.5}
            isCentered
            style={[styles.column, styles.weekday]}
          >
            {localizeDate(firstDate).weekday(columnIndex).format('dd')}
          </AppText>
        ))}
      </View>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {COLUMN_INDEXES.map((columnIndex) => {
            const day = days[rowIndex * COLUMN_INDEXES.length + columnIndex - leadingCellCount];
            return (
              <View key={columnIndex} style={styles.column}>
                {day && <CalendarDay day={day} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  weekday: { marginBottom: spacing.xs, textTransform: 'capitalize' },
});
