import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '@/src/hooks/streak/useIsShortScreen';
import { useFormatters } from '@/src/hooks/useFormatters';
import { palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function StreakCount({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isShort = useIsShortScreen();
  const unit = t('streak.daysInARow', { count: dayCount });
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatNumber(dayCount)} ${unit}`}
      style={styles.area}
    >
      <View style={[styles.figure, isShort && styles.shortFigure]}>
        <Icon name="fire" size={40} color={dayCount > 0 ? 'accent' : 'inactive'} />
        <AppText variant="readout" style={isShort ? styles.shortCount : styles.count}>
          {formatNumber(dayCount)}
        </AppText>
      </View>
      <AppText color="secondary" isCentered>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.xs,
    backgroundColor: palette.plot,
  },
  figure: { alignItems: 'center' },
  shortFigure: { flexDirection: 'row', gap: spacing.xs },
  shortCount: { fontSize: 52, lineHeight: 60 },
  count: { fontSize: 88, lineHeight: 100 },
});
