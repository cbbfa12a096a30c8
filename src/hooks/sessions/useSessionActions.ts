import { useTranslation } from 'react-i18next';

import { selectLacksHeadphones } from '@/src/store/playback/playbackSelectors';
import { selectActiveSession } from '@/src/store/sessions/currentSessionSlice';
import { cancelSession, startSession } from '@/src/store/sessions/sessionThunks';
import type { SessionRequest } from '@/src/store/sessions/sessionThunks';

import { useConfirmation } from '../useConfirmation';
import { useAppStore } from '../useStore';

export interface SessionActions {
  /** Starts a session. If another is running or paused, the user must first agree to end it. */
  requestSessionStart: (request: SessionRequest) => Promise<void>;
  /** Cancels the running or paused session if the user confirms. */
  requestSessionEnd: () => Promise<void>;
}

export function useSessionActions(): SessionActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  function confirmEnd(): Promise<boolean> {
    return requestConfirmation({
      title: t('session.end.title'),
      message: t('session.end.message'),
      confirmLabel: t('session.end.action'),
      cancelLabel: t('session.end.keep'),
    });
  }

  return {
    async requestSessionStart(request) {
      const state = store.getState();
      const canStart = !selectLacksHeadphones(state, request.sound ?? null);
      if (canStart && selectActiveSession(state) && !(await confirmEnd())) return;
      store.dispatch(startSession(request));
    },
    async requestSessionEnd() {
      if (await confirmEnd()) store.dispatch(cancelSession());
    },
  };
}
