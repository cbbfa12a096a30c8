import { hasErrorCode, isConnectionError } from '@/src/api/ApiError';
import { createApiClient } from '@/src/api/createApiClient';
import type { ApiClient } from '@/src/api/createApiClient';
import { sendApiRequest } from '@/src/api/sendApiRequest';

import type { AppThunk } from '../types';

import { selectProfile } from './accountSlice';
import { connectionChanged } from './connectionSlice';
import { handleRejectedToken } from './signOutThunks';

/** Returns a client that sends the member's token, tracks the connection and signs out on 401. */
export function getApiClient(): AppThunk<ApiClient> {
  return (dispatch, getState, { services }) =>
    createApiClient(async (request) => {
      const isSignedIn = selectProfile(getState()) !== null;
      const token = isSignedIn ? await services.tokenStorage.readToken() : null;
      try {
        const bodyText = await sendApiRequest(services.apiTransport, { ...request, token });
        dispatch(connectionChanged({ isOffline: false }));
        return bodyText;
      } catch (error) {
        dispatch(connectionChanged({ isOffline: isConnectionError(error) }));
        if (hasErrorCode(error, 'unauthenticated')) await dispatch(handleRejectedToken(token));
        throw error;
      }
    });
}
