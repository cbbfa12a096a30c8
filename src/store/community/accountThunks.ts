import { hasErrorCode } from '@/src/api/ApiError';
import { describeApiError } from '@/src/api/describeApiError';
import type { SignInResult, SignInVerification, UserProfile } from '@/src/api/generated';

import { showToast } from '../toastSlice';
import type { AppThunk } from '../types';

import { selectProfile, updateAccount } from './accountSlice';
import { getApiClient } from './getApiClient';
import { clearAccount } from './signOutThunks';

export function signIn(verification: SignInVerification): AppThunk<Promise<SignInResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await dispatch(getApiClient()).verifySignInCode(verification);
    await services.tokenStorage.writeToken(result.token);
    dispatch(updateAccount({ profile: result.profile }));
    return result;
  };
}

/** Ignores a response that arrives after its member has signed out. */
function storeProfile(profile: UserProfile): AppThunk {
  return (dispatch, getState) => {
    if (selectProfile(getState())?.uid === profile.uid) dispatch(updateAccount({ profile }));
  };
}

/** Picks up a changed role, name or suspension. A failure leaves the stored profile in use. */
export function refreshProfile(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectProfile(getState()) === null) return;
    await dispatch(getApiClient())
      .getAccount()
      .then((profile) => dispatch(storeProfile(profile)))
      .catch(() => undefined);
  };
}

export function renameAccount(displayName: string): AppThunk<Promise<UserProfile>> {
  return async (dispatch) => {
    const profile = await dispatch(getApiClient()).updateAccount({ displayName });
    dispatch(storeProfile(profile));
    return profile;
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(getApiClient()).deleteAccount();
    await dispatch(clearAccount());
  };
}

export function showApiError(error: unknown): AppThunk {
  return (dispatch) => {
    dispatch(showToast({ kind: 'error', ...describeApiError(error) }));
    // Both codes mean that the stored profile may be out of date.
    if (hasErrorCode(error, 'access_denied', 'account_suspended')) void dispatch(refreshProfile());
  };
}
