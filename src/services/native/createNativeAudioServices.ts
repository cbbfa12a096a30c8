import { createPlayer } from '@/src/audio/createPlayer';

import type { AudioServices } from '../audio';

import { createNativeAudioOutput } from './audio/createNativeAudioOutput';
import { createNativeHeadphones } from './audio/createNativeHeadphones';
import { createNativeLockScreen } from './audio/createNativeLockScreen';

export function createNativeAudioServices(): AudioServices {
  return {
    headphones: createNativeHeadphones(),
    lockScreen: createNativeLockScreen(),
    player: createPlayer(createNativeAudioOutput()),
  };
}
