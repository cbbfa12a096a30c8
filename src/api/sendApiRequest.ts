import type { ApiTransport, HttpRequest } from '@/src/services/community';

import { ApiError, createResponseError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiRequest = Omit<HttpRequest, 'signal'>;

/** Resolves the body of a 2xx response. Rejects every other outcome with an `ApiError`. */
export function sendApiRequest(transport: ApiTransport, request: ApiRequest): Promise<string> {
  const requestName = `${request.method} ${request.path}`;
  const controller = new AbortController();

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('timeout', `${requestName} exceeded ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);

    transport
      .sendRequest({ ...request, signal: controller.signal })
      .then(
        (response) =>
          response.status < 300
            ? resolve(response.bodyText)
            : reject(createResponseError(response)),
        (cause) => reject(new ApiError('network_error', `${requestName} failed: ${cause}`)),
      )
      .finally(() => clearTimeout(timer));
  });
}
