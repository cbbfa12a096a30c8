import type { ReactElement } from 'react';

import { useAppSelector } from '@/src/hooks/useStore';
import { selectStandaloneSound } from '@/src/store/playback/playbackSelectors';
import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';

import { HeadphonePrompt } from './HeadphonePrompt';
import { SessionRow } from './SessionRow';
import { SoundRow } from './SoundRow';

export function NowPlayingBar(): ReactElement {
  const session = useAppSelector(selectCurrentSession);
  const sound = useAppSelector(selectStandaloneSound);
  return (
    <>
      <HeadphonePrompt />
      {session && <SessionRow session={session} />}
      {sound && <SoundRow sound={sound} />}
    </>
  );
}
