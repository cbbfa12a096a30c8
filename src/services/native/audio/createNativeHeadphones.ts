import { AudioManager } from 'react-native-audio-api';

import type { HeadphoneService } from '../../audio';
import { hasHeadphoneOutput } from '../../headphoneDevices';

import { subscribeToRouteChanges } from './subscribeToRouteChanges';

async function checkConnection(): Promise<boolean> {
  return hasHeadphoneOutput(await AudioManager.getDevicesInfo());
}

export function createNativeHeadphones(): HeadphoneService {
  return {
    checkConnection,
    subscribe: (listener) =>
      subscribeToRouteChanges(({ isDeviceChange, isBecomingNoisy }) => {
        if (isBecomingNoisy) listener(false);
        // Android announces the move while the departing device is still listed.
        if (isDeviceChange || !isBecomingNoisy) checkConnection().then(listener, console.warn);
      }),
  };
}
