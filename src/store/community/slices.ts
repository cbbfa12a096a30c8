import { accountSlice } from './accountSlice';
import { connectionSlice } from './connectionSlice';
import { draftSlice } from './draftSlice';
import { feedCacheSlice } from './feedCacheSlice';
import { usageSlice } from './usageSlice';

export const COMMUNITY_PERSISTED_SLICES = [
  accountSlice,
  draftSlice,
  feedCacheSlice,
  usageSlice,
] as const;
export const COMMUNITY_TRANSIENT_SLICES = [connectionSlice] as const;
