import { selectExistingSound } from '@/src/store/playback/playbackSelectors';
import type { Sound } from '@/src/store/playback/sound';
import { selectActiveSession } from '@/src/store/sessions/currentSessionSlice';
import {
  selectSessionSettings,
  updateSessionSettings,
} from '@/src/store/sessions/sessionSettingsSlice';
import { setSessionOptions, setSessionSound } from '@/src/store/sessions/sessionThunks';
import type { SessionRequest } from '@/src/store/sessions/sessionThunks';

import { useAppDispatch, useAppSelector } from '../useStore';

export interface TimerSetup {
  /** The active session's values, or else those with which the next timer starts. */
  request: Required<SessionRequest>;
  setSound: (sound: Sound | null) => void;
  setOptions: (options: Pick<SessionRequest, 'bellIntervalMin' | 'fadeOutSec'>) => void;
}

/** A change applies to the active session and is remembered for the next one. */
export function useTimerSetup(): TimerSetup {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSessionSettings);
  const activeSession = useAppSelector(selectActiveSession);
  const session = activeSession?.kind === 'breathing' ? null : activeSession;
  const sound = useAppSelector((state) =>
    selectExistingSound(state, session ? session.sound : settings.timerSound),
  );
  const { bellIntervalMin, fadeOutSec } = session ?? settings;
  const durationSec = session?.durationSec ?? settings.timerLengthMin * 60;

  return {
    request: { kind: 'timer', durationSec, sound, bellIntervalMin, fadeOutSec },
    setSound(timerSound) {
      dispatch(updateSessionSettings({ timerSound }));
      if (session) dispatch(setSessionSound(timerSound));
    },
    setOptions(options) {
      dispatch(updateSessionSettings(options));
      if (session) dispatch(setSessionOptions(options));
    },
  };
}
