import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { appStarted, foregroundChanged } from '@/src/store/lifecycleSlice';
import type { LoadPhase } from '@/src/store/persistence/collection';
import { loadStoredData } from '@/src/store/persistence/storageThunks';
import { FONT_ASSETS } from '@/src/theme/fonts';

import { useAppDispatch } from './useStore';

export interface AppStartup {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

/** Loads fonts and stored data, and keeps the store informed of the app's foreground state. */
export function useAppStartup(): AppStartup {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [loadPhase, setLoadPhase] = useState<LoadPhase>('startup');
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    dispatch(loadStoredData(loadPhase)).then(
      () => {
        if (loadPhase === 'startup') dispatch(appStarted());
        setLoadPhase('deferred');
      },
      () => setHasFailed(true),
    );
  }, [dispatch, loadPhase, hasFailed]);

  useEffect(() => {
    // iOS is "inactive" under a system prompt or Control Center, where the app stays visible.
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch(foregroundChanged(appState !== 'background')),
    );
    return () => subscription.remove();
  }, [dispatch]);

  const isReady = loadPhase === 'deferred' && (areFontsLoaded || fontError !== null);
  return {
    status: hasFailed ? 'failed' : isReady ? 'ready' : 'loading',
    retry: () => setHasFailed(false),
  };
}
