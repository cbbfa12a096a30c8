import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSoundDescriber } from '@/src/hooks/playback/useSoundDescriber';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppDispatch } from '@/src/hooks/useStore';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { dismissSessionSummary } from '@/src/store/sessions/sessionThunks';
import { palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { formatClock } from '../playback/formatClock';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Readout } from '../ui/Readout';
import { StatusFigure } from '../ui/StatusFigure';

import { TICK_COUNT, TickRing } from './TickRing';

/** The ring diameter at which the figure has its natural size. */
const FIGURE_SCALE_DIAMETER = 230;

/** Fills the body of a screen once `session` has completed. */
export function SessionSummary({ session }: { session: CurrentSession }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { formatTime } = useFormatters();
  const { id: sessionId, toneId, startedAt, durationSec } = session;
  const soundDescription = useSoundDescriber()(session.sound);

  function handleJournalPress(): void {
    router.navigate({
      pathname: '/journal-entry',
      params: { sessionId, ...(toneId && { toneId }) },
    });
    dispatch(dismissSessionSummary());
  }

  return (
    <View style={styles.summary}>
      <TickRing litCount={TICK_COUNT} isDimmed={false}>
        {(diameter) => (
          <View style={{ transform: [{ scale: diameter / FIGURE_SCALE_DIAMETER }] }}>
            <StatusFigure icon="check" />
          </View>
        )}
      </TickRing>
      <View style={styles.content}>
        <View style={styles.group}>
          <AppText role="heading" variant="title" isCentered>
            {t('session.summary.title')}
          </AppText>
          <AppText color="secondary" isCentered>
            {t('session.summary.message')}
          </AppText>
        </View>
        <View style={styles.readouts}>
          <Readout label={t('session.length')} value={formatClock(durationSec)} />
          <Readout label={t('session.summary.started')} value={formatTime(startedAt)} />
          {soundDescription && (
            <Readout label={t('session.sound')} value={soundDescription.shortName} />
          )}
        </View>
        <View style={styles.group}>
          <Button
            label={t('session.summary.write')}
            icon="pencil-outline"
            onPress={handleJournalPress}
          />
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={() => dispatch(dismissSessionSummary())}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.lg },
  group: { gap: spacing.sm },
  readouts: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
});
