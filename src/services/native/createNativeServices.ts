import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import type { Services } from '..';

import { createNativeAudioServices } from './createNativeAudioServices';
import { createNativeCommunityServices } from './createNativeCommunityServices';
import { createNativeMicrophone } from './createNativeMicrophone';
import { nativeDialogs } from './nativeDialogs';
import { nativeHaptics } from './nativeHaptics';
import { nativeScreenWakeLock } from './nativeScreenWakeLock';
import { NativeTabNavigator } from './NativeTabNavigator';

export function createNativeServices(): Services {
  return {
    ...createNativeAudioServices(),
    ...createNativeCommunityServices(),
    deviceLanguageCode: getLocales()[0].languageCode,
    dialogs: nativeDialogs,
    haptics: nativeHaptics,
    microphone: createNativeMicrophone(),
    screenWakeLock: nativeScreenWakeLock,
    storage: AsyncStorage,
    TabNavigator: NativeTabNavigator,
  };
}
