import type { CommunityServices } from '@/src/services/community';

export function createPreviewCommunityServices(): CommunityServices {
  return {};
}
