import type { ApiTransport, HttpRequest } from '@/src/services/community';

import { ApiError, createResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiRequest = Omit<HttpRequest, 'signal'>;

/** Resolves the body of a 2xx response. Rejects every other outcome with an `ApiError`. */
export async function sendApiRequest(
  transport: ApiTransport,
  request: ApiRequest,
): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await transport
    .sendRequest({ ...request, signal: controller.signal })
    .catch((cause: unknown) => {
      const code = controller.signal.aborted ? 'timeout' : 'network_error';
      throw new ApiError(code, `${request.method} ${request.path} got no response: ${cause}`);
    })
    .finally(() => clearTimeout(timer));

  if (response.status >= 300) throw createResponseError(response);
  return response.bodyText;
}
