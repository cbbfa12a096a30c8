import { useEffect } from 'react';

import { useServices } from './useServices';

export function useScreenWakeLock(isEnabled: boolean): void {
  const { screenWakeLock } = useServices();
  useEffect(() => (isEnabled ? screenWakeLock.acquire() : undefined), [isEnabled, screenWakeLock]);
}
