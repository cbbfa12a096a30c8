import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSoundDescriber } from '@/src/hooks/playback/useSoundDescriber';
import { useTimerSetup } from '@/src/hooks/sessions/useTimerSetup';

import { ParameterCell, ParameterRow } from '../ui/ParameterCell';

import { formatOptionalDuration } from './formatOptionalDuration';

export function TimerParameters({ isStarted }: { isStarted: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { durationSec, sound, bellIntervalMin, fadeOutSec } = useTimerSetup().request;
  const soundDescription = useSoundDescriber()(sound);

  return (
    <ParameterRow>
      <ParameterCell
        label={t('session.length')}
        value={formatOptionalDuration(t, durationSec)}
        isDisabled={isStarted}
        onPress={() => router.navigate('/session-length')}
      />
      <ParameterCell
        label={t('session.sound')}
        value={soundDescription?.shortName ?? t('session.silence')}
        onPress={() => router.navigate('/session-sound')}
      />
      <ParameterCell
        label={t('session.bell.label')}
        value={formatOptionalDuration(t, bellIntervalMin * 60)}
        onPress={() => router.navigate('/session-bell')}
      />
      <ParameterCell
        label={t('session.fade.label')}
        value={formatOptionalDuration(t, fadeOutSec)}
        onPress={() => router.navigate('/session-fade')}
      />
    </ParameterRow>
  );
}
