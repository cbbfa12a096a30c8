import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { appStarted } from '@/src/store/lifecycleSlice';
import type { LoadPhase } from '@/src/store/persistence/collection';
import { loadStoredData } from '@/src/store/persistence/storageThunks';
import { FONT_ASSETS } from '@/src/theme/fonts';

import { useAppStore } from './useStore';

export interface AppStartup {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

/** Loads the fonts and the stored data. */
export function useAppStartup(): AppStartup {
  const store = useAppStore();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [hasFailed, setHasFailed] = useState(false);
  // The store has already started if Android recreated the activity in a running process.
  const [loadPhase, setLoadPhase] = useState<LoadPhase>(
    store.getState().settings.isLoaded ? 'deferred' : 'startup',
  );

  useEffect(() => {
    if (hasFailed) return;
    store.dispatch(loadStoredData(loadPhase)).then(
      () => {
        if (loadPhase === 'startup') store.dispatch(appStarted());
        setLoadPhase('deferred');
      },
      () => setHasFailed(true),
    );
  }, [store, loadPhase, hasFailed]);

  const isReady = loadPhase === 'deferred' && (areFontsLoaded || fontError !== null);
  return {
    status: hasFailed ? 'failed' : isReady ? 'ready' : 'loading',
    retry: () => setHasFailed(false),
  };
}
