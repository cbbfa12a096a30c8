import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SESSION_LENGTH_PRESETS_MIN } from '@/src/data/sessions';
import { useSessionActions } from '@/src/hooks/sessions/useSessionActions';
import { useSessionLength } from '@/src/hooks/sessions/useSessionLength';
import { useTimerSetup } from '@/src/hooks/sessions/useTimerSetup';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { VolumeSlider } from '../playback/VolumeSlider';
import { Button } from '../ui/Button';
import { ChipPicker } from '../ui/ChipPicker';
import { SectionBand } from '../ui/SectionBand';

import { SessionButtons } from './SessionButtons';
import { SessionDial } from './SessionDial';
import { SessionFrame } from './SessionFrame';
import { TimerParameters } from './TimerParameters';

export function TimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { requestSessionStart } = useSessionActions();
  const { request } = useTimerSetup();
  const [lengthMin, setLengthMin] = useSessionLength('timer');
  const currentSession = useAppSelector(selectCurrentSession);
  const session = currentSession?.kind === 'breathing' ? null : currentSession;

  const footer = session ? (
    <SessionButtons isRunning={session.status === 'running'} />
  ) : (
    <Button label={t('common.start')} icon="play" onPress={() => requestSessionStart(request)} />
  );

  return (
    <SessionFrame title={t('tools.timer')} session={session} footer={footer}>
      <SessionDial session={session} durationSec={request.durationSec} />
      {!session && (
        <View style={styles.presets}>
          <ChipPicker
            label={t('session.length')}
            options={SESSION_LENGTH_PRESETS_MIN.map((value) => ({
              value,
              label: t('session.minutes', { value }),
            }))}
            value={lengthMin}
            onChange={setLengthMin}
          />
        </View>
      )}
      <SectionBand title={t('session.setup')} />
      <TimerParameters isStarted={session !== null} />
      <View style={styles.volume}>
        <VolumeSlider />
      </View>
    </SessionFrame>
  );
}

const styles = StyleSheet.create({
  presets: { paddingBottom: spacing.sm },
  volume: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md },
});
