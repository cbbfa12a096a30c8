import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { useAppStartup } from '@/src/hooks/useAppStartup';
import { useForegroundTracking } from '@/src/hooks/useForegroundTracking';

import { ErrorScreen } from './ErrorScreen';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the startup records have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { status, retry } = useAppStartup();
  useForegroundTracking();

  useEffect(() => {
    if (status !== 'loading') void SplashScreen.hideAsync();
  }, [status]);

  if (status === 'failed') return <ErrorScreen retry={retry} />;
  return status === 'ready' ? children : null;
}
