import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLockService } from '../screenWakeLock';

let acquisitionCount = 0;

/** Android rejects both calls when its activity is gone, and then there is no screen to keep on. */
function ignoreMissingActivity(): void {}

export const nativeScreenWakeLock: ScreenWakeLockService = {
  acquire() {
    acquisitionCount += 1;
    const tag = `screenWakeLock${acquisitionCount}`;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
};
