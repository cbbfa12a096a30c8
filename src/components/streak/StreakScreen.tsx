import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStreak } from '@/src/hooks/streak/useStreak';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { Streak } from '@/src/store/streak/computeStreak';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Readout, ReadoutStrip } from '../ui/Readout';
import { SectionBand } from '../ui/SectionBand';
import { SkeletonRows } from '../ui/SkeletonRows';

import { StreakCalendar } from './StreakCalendar';
import { StreakCount } from './StreakCount';

/** Rounds up, so that one short exercise does not read as 0 min. */
function formatTotalTime(t: TFunction, totalSec: number): string {
  const totalMin = Math.ceil(totalSec / 60);
  if (totalMin < 60) return t('session.minutes', { value: totalMin });
  const minutes = String(totalMin % 60).padStart(2, '0');
  return t('streak.hoursAndMinutes', { hours: Math.floor(totalMin / 60), minutes });
}

function getPromptName({ isTodayActive, currentStreak }: Streak): 'done' | 'extend' | 'begin' {
  if (isTodayActive) return 'done';
  return currentStreak > 0 ? 'extend' : 'begin';
}

export function StreakScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormatters();
  const streak = useStreak();

  if (!streak.isLoaded) {
    return (
      <Screen title={t('tools.streak')} layout="fixed">
        <SkeletonRows />
      </Screen>
    );
  }

  const startButton = (
    <Button
      label={t('streak.startSession')}
      icon="play"
      onPress={() => router.navigate('/session')}
    />
  );
  return (
    <Screen title={t('tools.streak')} footer={streak.isTodayActive ? undefined : startButton}>
      <StreakCount dayCount={streak.currentStreak} />
      <ReadoutStrip>
        <Readout label={t('streak.best')} value={formatNumber(streak.bestStreak)} />
        <Readout label={t('streak.activeDays')} value={formatNumber(streak.activeDayCount)} />
        <Readout label={t('streak.totalTime')} value={formatTotalTime(t, streak.totalElapsedSec)} />
      </ReadoutStrip>
      <SectionBand title={t('streak.lastThirtyDays')} />
      <StreakCalendar days={streak.lastThirtyDays} />
      <AppText variant="caption" color="secondary" isCentered style={styles.prompt}>
        {t(`streak.prompt.${getPromptName(streak)}`)}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.md },
});
