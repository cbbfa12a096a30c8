import { createFakeCommunityServices } from '@/testing/fakes/createFakeCommunityServices';

import { ApiError } from '../ApiError';
import { createTokenClient } from '../createTokenClient';
import { describeApiError } from '../describeApiError';

function requestHealth(response) {
  return createTokenClient({ sendRequest: async () => response }, null).getHealth();
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [9999, { status: 'ok' }],
  [10_001, { code: 'timeout' }],
])('handles a response after %d ms as %j', async (responseDelayMs, expected) => {
  const { apiTransport, network } = createFakeCommunityServices();
  network.condition = { responseDelayMs };
  const outcome = createTokenClient(apiTransport, null)
    .getHealth()
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(responseDelayMs);
  expect(await outcome).toMatchObject(expected);
});

it('reports a request without a response as a network error', async () => {
  const { apiTransport, network } = createFakeCommunityServices();
  network.setConnected(false);
  const request = createTokenClient(apiTransport, null).getHealth();
  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});

it.each([
  [200, 'invalid_response'],
  [401, 'unauthenticated'],
  [403, 'access_denied'],
  [429, 'rate_limited'],
  [502, 'internal_error'],
])('reports an HTML page with status %d as %s', async (status, code) => {
  await expect(requestHealth({ status, bodyText: '<html>' })).rejects.toMatchObject({ code });
});

it.each([
  [59, 'api.retryInSeconds', 59],
  [61, 'api.retryInMinutes', 2],
  [3600, 'api.retryInMinutes', 60],
  [7201, 'api.retryInHours', 3],
])('rounds a retry time of %d s up', (seconds, messageKey, count) => {
  const description = describeApiError(new ApiError('rate_limited', '', seconds));
  expect(description).toEqual({ messageKey, values: { count } });
});
