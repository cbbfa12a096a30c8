import type { ReactElement } from 'react';

import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';
import { useScreenWakeLock } from '@/src/hooks/useScreenWakeLock';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectStandaloneSound } from '@/src/store/playback/playbackSelectors';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';

import { Screen } from '../layout/Screen';
import type { ScreenProps } from '../layout/Screen';
import { HeadphonePrompt } from '../playback/HeadphonePrompt';

import { SessionSummary } from './SessionSummary';

interface SessionFrameProps extends Pick<
  ScreenProps,
  'title' | 'headerRight' | 'footer' | 'children'
> {
  /** The session that this screen controls, if any. */
  session: CurrentSession | null;
}

/** A screen that runs sessions. It stays awake while one runs and shows the summary afterwards. */
export function SessionFrame({
  session,
  footer,
  children,
  ...screenProps
}: SessionFrameProps): ReactElement {
  const hasOtherSound = useAppSelector(selectStandaloneSound) !== null;
  const isNowPlayingHidden = session !== null && !hasOtherSound;
  useScreenWakeLock(useIsScreenActive() && session?.status === 'running');

  if (session?.status === 'completed') {
    return (
      <Screen {...screenProps} isNowPlayingHidden={isNowPlayingHidden}>
        <SessionSummary session={session} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      isNowPlayingHidden={isNowPlayingHidden}
      footer={
        <>
          {isNowPlayingHidden && <HeadphonePrompt isInset={false} />}
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
