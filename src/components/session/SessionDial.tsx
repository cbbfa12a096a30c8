import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '@/src/hooks/playback/useClockValue';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { getRemainingMs } from '@/src/store/sessions/sessionClock';

import { formatClock } from '../playback/formatClock';
import { AppText } from '../ui/AppText';

import { TICK_COUNT, TickRing } from './TickRing';

const MINUTE_MS = 60_000;

interface SessionDialProps {
  /** Null before the start, when the dial shows all of `durationSec`. */
  session: CurrentSession | null;
  durationSec: number;
}

export function SessionDial({ session, durationSec }: SessionDialProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const remainingSec = useClockValue((nowMs) =>
    session ? Math.ceil(getRemainingMs(session, nowMs) / 1000) : durationSec,
  );
  const endMinute = useClockValue((nowMs) =>
    Math.floor((session?.deadlineMs ?? nowMs + durationSec * 1000) / MINUTE_MS),
  );
  const isPaused = session?.status === 'paused';
  const clockText = formatClock(remainingSec);

  return (
    <TickRing litCount={Math.ceil((TICK_COUNT * remainingSec) / durationSec)} isDimmed={isPaused}>
      {(diameter) => {
        const fontSize = Math.min(diameter * 0.2, (diameter * 1.15) / clockText.length);
        return (
          <>
            <AppText
              role="timer"
              variant="readout"
              color={isPaused ? 'secondary' : 'text'}
              style={{ fontSize, lineHeight: fontSize * 1.2 }}
            >
              {clockText}
            </AppText>
            <AppText
              variant="caption"
              color={isPaused ? 'accent' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {isPaused
                ? t('playback.paused')
                : t('session.endsAt', { time: formatTime(endMinute * MINUTE_MS) })}
            </AppText>
          </>
        );
      }}
    </TickRing>
  );
}
