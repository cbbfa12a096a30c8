import type { CommunityServices } from '../community';

export function createNativeCommunityServices(): CommunityServices {
  return {};
}
