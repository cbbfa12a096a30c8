import { hasErrorCode } from '@/src/api/ApiError';
import { createTokenClient } from '@/src/api/createTokenClient';
import type { UsageEvent } from '@/src/api/generated';

import type { AppThunk } from '../types';

import { selectUsage, updateUsage } from './usageSlice';

/** Sends `event` without a token if the user has opted in. Resolves false if it was not counted. */
export function sendUsageEvent(event: UsageEvent): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { services }) => {
    if (!selectUsage(getState()).isEnabled) return false;
    return createTokenClient(services.apiTransport, null)
      .recordUsage(event)
      .then(
        () => true,
        // A request that timed out may have been counted.
        (error) => hasErrorCode(error, 'timeout'),
      );
  };
}

/** Sends the `open` event, at most once in a UTC day. */
export function sendDailyOpenEvent(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { isEnabled, lastOpenDay } = selectUsage(getState());
    const today = new Date().toISOString().slice(0, 10);
    if (!isEnabled || lastOpenDay === today) return;
    dispatch(updateUsage({ lastOpenDay: today }));
    const isCounted = await dispatch(sendUsageEvent({ event: 'open' }));
    if (!isCounted) dispatch(updateUsage({ lastOpenDay }));
  };
}
