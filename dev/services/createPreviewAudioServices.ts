import type { AudioServices } from '@/src/services/audio';

export function createPreviewAudioServices(): AudioServices {
  return {};
}
