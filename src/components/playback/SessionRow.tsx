import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSoundDescriber } from '@/src/hooks/playback/useSoundDescriber';
import { useRemainingSeconds } from '@/src/hooks/sessions/useRemainingSeconds';
import { useAppDispatch } from '@/src/hooks/useStore';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';
import {
  dismissSessionSummary,
  pauseSession,
  resumeSession,
} from '@/src/store/sessions/sessionThunks';

import { IconButton } from '../ui/IconButton';

import { formatClock } from './formatClock';
import { NowPlayingRow } from './NowPlayingRow';
import { StopSoundButton } from './StopSoundButton';

/** A tool's session whose sound has been replaced is shown by the timer. */
function getSessionRoute({ kind, sound }: CurrentSession): Href {
  if (kind === 'breathing') return '/breathing';
  return kind !== 'timer' && sound?.kind === kind ? `/${kind}` : '/session';
}

/** The way back to the current session. */
export function SessionRow({ session }: { session: CurrentSession }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const soundDescription = useSoundDescriber()(session.sound);
  const remainingSec = useRemainingSeconds(session);
  const href = getSessionRoute(session);

  if (session.status === 'completed') {
    return (
      <NowPlayingRow
        icon="check-circle"
        title={t('session.summary.title')}
        detail={t('session.summary.open')}
        href={href}
      >
        <IconButton
          icon="close"
          label={t('common.close')}
          color="secondary"
          onPress={() => dispatch(dismissSessionSummary())}
        />
      </NowPlayingRow>
    );
  }

  const isRunning = session.status === 'running';
  const time = formatClock(remainingSec);
  return (
    <NowPlayingRow
      icon="timer-outline"
      title={soundDescription?.name ?? t(`tools.${session.kind}`)}
      detail={isRunning ? t('session.timeLeft', { time }) : `${time} · ${t('playback.paused')}`}
      href={href}
      progress={1 - remainingSec / session.durationSec}
    >
      {/* Breathing needs its figure, so it resumes only on its own screen. */}
      {session.kind !== 'breathing' && (
        <IconButton
          icon={isRunning ? 'pause' : 'play'}
          label={t(isRunning ? 'common.pause' : 'common.resume')}
          onPress={() => dispatch(isRunning ? pauseSession() : resumeSession())}
        />
      )}
      {isRunning && soundDescription && <StopSoundButton />}
    </NowPlayingRow>
  );
}
