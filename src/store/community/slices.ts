import { draftSlice } from './draftSlice';
import { usageSlice } from './usageSlice';

export const COMMUNITY_PERSISTED_SLICES = [draftSlice, usageSlice] as const;
export const COMMUNITY_TRANSIENT_SLICES = [] as const;
