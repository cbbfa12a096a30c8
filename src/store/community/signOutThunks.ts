import { createTokenClient } from '@/src/api/createTokenClient';

import { showToast } from '../toastSlice';
import type { AppThunk } from '../types';

import { selectProfile, updateAccount } from './accountSlice';
import { EMPTY_FEED_CACHE, updateFeedCache } from './feedCacheSlice';

/** Removes the profile, the cached posts and the token from this phone. The draft stays. */
export function clearAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectProfile(getState()) !== null) {
      dispatch(updateAccount({ profile: null }));
      dispatch(updateFeedCache(EMPTY_FEED_CACHE));
    }
    // A token without a profile is never sent, and the next launch deletes it again.
    await services.tokenStorage.deleteToken().catch(() => undefined);
  };
}

/** Signs out at once, also while offline, and asks the server to revoke the token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const token = await services.tokenStorage.readToken().catch(() => null);
    await dispatch(clearAccount());
    if (token === null) return;
    await createTokenClient(services.apiTransport, token)
      .signOut()
      .catch(() => undefined);
  };
}

/** Signs out after the server has rejected `token`, unless a later sign-in has replaced it. */
export function handleRejectedToken(token: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const currentToken = await services.tokenStorage.readToken();
    if (token !== currentToken || selectProfile(getState()) === null) return;
    dispatch(showToast({ kind: 'error', messageKey: 'api.unauthenticated' }));
    await dispatch(clearAccount());
  };
}
