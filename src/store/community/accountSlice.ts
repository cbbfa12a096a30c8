import { z } from 'zod';

import type { UserProfile } from '@/src/api/generated';
import { zUserProfile } from '@/src/api/generated/zod.gen';

import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';

const accountSchema = z.object({
  /** Null while signed out. The token is in `TokenStorage`, and never in the store. */
  profile: zUserProfile.nullable(),
  /** The last member who accepted the community rules on this phone. */
  rulesAcceptedByUid: z.string().nullable(),
});

export const accountSlice = createSingleRecordSlice<'account', z.infer<typeof accountSchema>>({
  name: 'account',
  schema: accountSchema,
  defaults: { profile: null, rulesAcceptedByUid: null },
});

type AccountState = Parameters<typeof accountSlice.selectValue>[0];

export const { update: updateAccount } = accountSlice;

export function selectProfile(state: AccountState): UserProfile | null {
  return accountSlice.selectValue(state).profile;
}

export function selectHasAcceptedRules(state: AccountState): boolean {
  const { profile, rulesAcceptedByUid } = accountSlice.selectValue(state);
  return profile?.uid === rulesAcceptedByUid;
}
