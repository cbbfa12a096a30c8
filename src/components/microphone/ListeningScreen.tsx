import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MicrophoneControl } from '@/src/hooks/microphone/useMicrophoneFrames';

import { Screen } from '../layout/Screen';
import type { ScreenProps } from '../layout/Screen';
import { StatusView } from '../ui/StatusView';

interface ListeningScreenProps extends ScreenProps {
  microphone: MicrophoneControl;
}

/** A `Screen` whose content gives way to an explanation while the microphone is unavailable. */
export function ListeningScreen({
  microphone,
  ...screenProps
}: ListeningScreenProps): ReactElement {
  const { t } = useTranslation();
  const { status, retry, openSystemSettings } = microphone;

  if (status === 'starting' || status === 'listening') return <Screen {...screenProps} />;
  return (
    <Screen title={screenProps.title} headerRight={screenProps.headerRight} layout="fixed">
      <StatusView
        icon={status === 'denied' ? 'microphone-off' : 'microphone-question'}
        title={t(`microphone.${status}.title`)}
        message={t(`microphone.${status}.message`)}
        action={
          status === 'denied'
            ? {
                label: t('microphone.denied.action'),
                icon: 'cog-outline',
                onPress: openSystemSettings,
              }
            : { label: t('common.retry'), icon: 'refresh', onPress: retry }
        }
      />
    </Screen>
  );
}
