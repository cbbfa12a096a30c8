import { i18n } from '@/src/i18n';
import type { LockScreenCommand } from '@/src/services/audio';

import { appStarted } from '../lifecycleSlice';
import { refreshHeadphoneState } from '../playback/playbackThunks';
import type { AppThunk, RootState, StartAppListening, StoreDependencies } from '../types';

import { selectCurrentSession } from './currentSessionSlice';
import type { CurrentSession } from './currentSessionSlice';
import { getElapsedMs } from './sessionClock';
import { cancelSession, pauseSession, resumeSession } from './sessionThunks';

/** The controls stay through pauses and the chime, because they keep the process alive on Android. */
function selectLockScreenSession(state: RootState): CurrentSession | null {
  const session = selectCurrentSession(state);
  if (!session || session.kind === 'breathing') return null;
  const isOver = session.status === 'completed' && state.playback.chimingSessionId !== session.id;
  return isOver ? null : session;
}

function runCommand(command: LockScreenCommand): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (command === 'pause') dispatch(pauseSession());
    if (command === 'stop') dispatch(cancelSession());
    if (command === 'play') {
      await dispatch(refreshHeadphoneState());
      dispatch(resumeSession());
    }
  };
}

export function registerLockScreenListeners(
  startListening: StartAppListening,
  { services: { lockScreen } }: StoreDependencies,
): void {
  async function updateControls(session: CurrentSession | null): Promise<void> {
    if (!session) return lockScreen.hide();
    return lockScreen.show({
      title: i18n.t(`tools.${session.kind}`),
      isPlaying: session.status !== 'paused',
      durationSec: session.durationSec,
      elapsedSec: getElapsedMs(session, Date.now()) / 1000,
    });
  }

  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, getState }) => {
      lockScreen.subscribe((command) => dispatch(runCommand(command)));
      startListening({
        predicate: (_anyAction, state, previousState) =>
          selectLockScreenSession(state) !== selectLockScreenSession(previousState),
        effect: () => updateControls(selectLockScreenSession(getState())),
      });
      await updateControls(selectLockScreenSession(getState()));
    },
  });
}
