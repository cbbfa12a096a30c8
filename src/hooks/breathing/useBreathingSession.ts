import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { pauseBreathing } from '@/src/store/breathing/breathingThunks';
import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';

import { useAppDispatch, useAppSelector } from '../useStore';

/** Returns the current session if it is a breathing exercise, which pauses when the screen is left. */
export function useBreathingSession(): CurrentSession | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const session = useAppSelector(selectCurrentSession);

  useEffect(
    () => (isFocused ? () => dispatch(pauseBreathing()) : undefined),
    [dispatch, isFocused],
  );

  return session?.kind === 'breathing' ? session : null;
}
