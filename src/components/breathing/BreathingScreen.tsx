import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBreathingSession } from '@/src/hooks/breathing/useBreathingSession';
import { useBreathingSetup } from '@/src/hooks/breathing/useBreathingSetup';
import { useSessionActions } from '@/src/hooks/sessions/useSessionActions';
import { useAppDispatch } from '@/src/hooks/useStore';
import { pauseBreathing } from '@/src/store/breathing/breathingThunks';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';

import { SessionButtons } from '../session/SessionButtons';
import { SessionFrame } from '../session/SessionFrame';
import { Button } from '../ui/Button';

import { BreathingExercise } from './BreathingExercise';
import { BreathingOverview } from './BreathingOverview';

function BreathingButtons({ session }: { session: CurrentSession | null }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestSessionStart } = useSessionActions();
  const { durationSec } = useBreathingSetup();

  if (session === null) {
    return (
      <Button
        label={t('common.start')}
        icon="play"
        onPress={() => requestSessionStart({ kind: 'breathing', durationSec })}
      />
    );
  }
  if (session.status === 'paused') return <SessionButtons isRunning={false} />;
  return (
    <Button
      label={t('common.pause')}
      icon="pause"
      variant="secondary"
      onPress={() => dispatch(pauseBreathing())}
    />
  );
}

export function BreathingScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useBreathingSession();
  return (
    <SessionFrame
      title={t('tools.breathing')}
      session={session}
      footer={<BreathingButtons session={session} />}
    >
      {session ? <BreathingExercise session={session} /> : <BreathingOverview />}
    </SessionFrame>
  );
}
