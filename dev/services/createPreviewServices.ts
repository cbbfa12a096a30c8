import { getLocales } from 'expo-localization';

import type { Services } from '@/src/services';

import { createPreviewAudioServices } from './createPreviewAudioServices';
import { createPreviewCommunityServices } from './createPreviewCommunityServices';
import { createPreviewMicrophone } from './createPreviewMicrophone';
import { previewDialogs } from './previewDialogs';
import { previewStorage } from './previewStorage';
import { PreviewTabNavigator } from './PreviewTabNavigator';

export function createPreviewServices(): Services {
  return {
    ...createPreviewAudioServices(),
    ...createPreviewCommunityServices(),
    deviceLanguageCode: getLocales()[0].languageCode,
    dialogs: previewDialogs,
    // A desktop browser has no vibration motor, and its screen may sleep.
    haptics: { playPattern: () => undefined },
    screenWakeLock: { acquire: () => () => undefined },
    microphone: createPreviewMicrophone(),
    storage: previewStorage,
    TabNavigator: PreviewTabNavigator,
  };
}
