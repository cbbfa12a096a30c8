import type { ApiTransport } from '@/src/services/community';

import { createApiClient } from './createApiClient';
import type { ApiClient } from './createApiClient';
import { sendApiRequest } from './sendApiRequest';

/** Returns a client with a fixed token, or none, whose failures do not affect the store. */
export function createTokenClient(transport: ApiTransport, token: string | null): ApiClient {
  return createApiClient((request) => sendApiRequest(transport, { ...request, token }));
}
