import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionActions } from '@/src/hooks/sessions/useSessionActions';
import { useAppDispatch } from '@/src/hooks/useStore';
import { pauseSession, resumeSession } from '@/src/store/sessions/sessionThunks';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** End, beside Pause or Resume. */
export function SessionButtons({ isRunning }: { isRunning: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestSessionEnd } = useSessionActions();
  return (
    <ButtonRow>
      <Button label={t('session.end.action')} variant="secondary" onPress={requestSessionEnd} />
      <Button
        label={t(isRunning ? 'common.pause' : 'common.resume')}
        icon={isRunning ? 'pause' : 'play'}
        onPress={() => dispatch(isRunning ? pauseSession() : resumeSession())}
      />
    </ButtonRow>
  );
}
