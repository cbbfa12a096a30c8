import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Kpis } from '@/src/api/generated';
import { useFormatters } from '@/src/hooks/useFormatters';
import { palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Readout, ReadoutStrip } from '../ui/Readout';
import { SectionBand } from '../ui/SectionBand';

import { DailyChart } from './DailyChart';
import { SharedTones } from './SharedTones';

export function KpiOverview({ kpis }: { kpis: Kpis }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { dailyActiveUsers, postsPerDay, mostSharedTones, reportedPostCount } = kpis;
  return (
    <View>
      <ReadoutStrip>
        <Readout
          label={t('admin.activeToday')}
          value={formatNumber(dailyActiveUsers.at(-1)?.count ?? 0)}
        />
        <Readout
          label={t('admin.postsToday')}
          value={formatNumber(postsPerDay.at(-1)?.count ?? 0)}
        />
        <Readout
          label={t('admin.toReview')}
          value={formatNumber(reportedPostCount)}
          color={reportedPostCount > 0 ? 'warning' : 'text'}
        />
      </ReadoutStrip>
      <DailyChart title={t('admin.dailyActiveUsers')} days={dailyActiveUsers} />
      <DailyChart title={t('admin.postsPerDay')} days={postsPerDay} />
      <AppText variant="caption" color="muted" style={styles.note}>
        {t('admin.chartNote')}
      </AppText>
      <SectionBand title={t('admin.mostSharedTones')} />
      <SharedTones tones={mostSharedTones} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.lg,
    backgroundColor: palette.plot,
  },
});
