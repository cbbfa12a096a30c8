import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

import { foregroundChanged, selectIsForeground } from '@/src/store/lifecycleSlice';

import { useAppStore } from './useStore';

/** Keeps the store informed of whether the app is in the foreground. */
export function useForegroundTracking(): void {
  const store = useAppStore();

  useEffect(() => {
    // iOS is "inactive" under a system prompt or Control Center, where the app stays visible.
    function handleAppState(appState: AppStateStatus): void {
      const isForeground = appState !== 'background';
      if (isForeground !== selectIsForeground(store.getState())) {
        store.dispatch(foregroundChanged(isForeground));
      }
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [store]);
}
