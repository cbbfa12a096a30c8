import { useEffect, useState } from 'react';

import { useIsScreenActive } from '../useIsScreenActive';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the time in milliseconds for the ages of posts. It advances while the screen shows. */
export function useCurrentTime(): number {
  const isActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isActive) return;
    let timer = setTimeout(function updateTime() {
      setNowMs(Date.now());
      timer = setTimeout(updateTime, UPDATE_INTERVAL_MS);
    });
    return () => clearTimeout(timer);
  }, [isActive]);

  return nowMs;
}
