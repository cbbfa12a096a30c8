import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '@/src/hooks/sessions/useRemainingSeconds';
import { useSessionLength } from '@/src/hooks/sessions/useSessionLength';
import { useToolSession } from '@/src/hooks/sessions/useToolSession';
import type { SoundToolKind } from '@/src/hooks/sessions/useToolSession';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectRunningAudioSession } from '@/src/store/sessions/currentSessionSlice';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';

import { formatClock } from '../playback/formatClock';
import { ParameterCell } from '../ui/ParameterCell';

function RemainingCell({ session }: { session: CurrentSession }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const remainingSec = useRemainingSeconds(session);
  return (
    <ParameterCell
      label={t('session.remaining')}
      value={formatClock(remainingSec)}
      onPress={() => router.navigate('/session')}
    />
  );
}

/** The length of the tool's next session, or the time left in the session that it plays in. */
export function ToolLengthCell({ kind }: { kind: SoundToolKind }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [lengthMin] = useSessionLength(kind);
  const runningSession = useAppSelector(selectRunningAudioSession);
  const session = useToolSession(kind) ?? runningSession;

  if (session) return <RemainingCell session={session} />;
  return (
    <ParameterCell
      label={t('session.length')}
      value={t('session.minutes', { value: lengthMin })}
      onPress={() => router.navigate({ pathname: '/session-length', params: { kind } })}
    />
  );
}
