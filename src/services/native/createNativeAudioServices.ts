import type { AudioServices } from '../audio';

export function createNativeAudioServices(): AudioServices {
  return {};
}
