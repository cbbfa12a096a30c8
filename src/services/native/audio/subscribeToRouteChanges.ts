import { AudioManager } from 'react-native-audio-api';

import { audioRoute } from '@/modules/audio-route';

import type { Unsubscribe } from '../../subscription';

export interface RouteChange {
  /** False if only the session's own configuration changed. */
  isDeviceChange: boolean;
  /** True if the output is about to move to the speaker, whatever the device list says. */
  isBecomingNoisy: boolean;
}

/** iOS reports through react-native-audio-api, and Android through the local module. */
export function subscribeToRouteChanges(listener: (change: RouteChange) => void): Unsubscribe {
  const iosSubscription = AudioManager.addSystemEventListener('routeChange', ({ reason }) =>
    listener({
      isDeviceChange: reason === 'NewDeviceAvailable' || reason === 'OldDeviceUnavailable',
      isBecomingNoisy: reason === 'OldDeviceUnavailable',
    }),
  );
  const androidSubscription = audioRoute?.addListener('onDevicesChanged', ({ isBecomingNoisy }) =>
    listener({ isDeviceChange: !isBecomingNoisy, isBecomingNoisy }),
  );
  return () => {
    iosSubscription.remove();
    androidSubscription?.remove();
  };
}
