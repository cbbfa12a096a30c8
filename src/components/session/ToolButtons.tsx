import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionActions } from '@/src/hooks/sessions/useSessionActions';
import { useSessionLength } from '@/src/hooks/sessions/useSessionLength';
import { useToolSession } from '@/src/hooks/sessions/useToolSession';
import type { SoundToolKind } from '@/src/hooks/sessions/useToolSession';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { playSound, stopSound } from '@/src/store/playback/playbackThunks';
import type { Sound } from '@/src/store/playback/sound';
import { selectRunningAudioSession } from '@/src/store/sessions/currentSessionSlice';
import { pauseSession } from '@/src/store/sessions/sessionThunks';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

import { SessionButtons } from './SessionButtons';

/** Play starts a session of `sound`, or makes it the sound of the session that is running. */
export function ToolButtons({ sound }: { sound: Sound & { kind: SoundToolKind } }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestSessionStart } = useSessionActions();
  const [lengthMin] = useSessionLength(sound.kind);
  const status = useToolSession(sound.kind)?.status;
  const isSessionRunning = useAppSelector(selectRunningAudioSession) !== null;

  function handlePlayPress(): void {
    if (isSessionRunning) dispatch(playSound(sound));
    else void requestSessionStart({ kind: sound.kind, durationSec: lengthMin * 60, sound });
  }

  if (status === 'paused') return <SessionButtons isRunning={false} />;
  if (status !== 'running')
    return <Button label={t('common.play')} icon="play" onPress={handlePlayPress} />;
  return (
    <ButtonRow>
      <Button
        label={t('common.pause')}
        icon="pause"
        variant="secondary"
        onPress={() => dispatch(pauseSession())}
      />
      <Button label={t('common.stop')} icon="stop" onPress={() => dispatch(stopSound())} />
    </ButtonRow>
  );
}
