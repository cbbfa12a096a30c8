import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import { palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function StreakCount({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unit = t('streak.daysInARow', { count: dayCount });
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatNumber(dayCount)} ${unit}`}
      style={styles.area}
    >
      <Icon name="fire" size={40} color={dayCount > 0 ? 'accent' : 'inactive'} />
      <AppText variant="readout" style={styles.count}>
        {formatNumber(dayCount)}
      </AppText>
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
    paddingVertical: spacing.md,
    backgroundColor: palette.plot,
  },
  count: { fontSize: 88, lineHeight: 100 },
});
