import { ApiError } from '@/src/api/ApiError';
import type { ApiTransport } from '@/src/services/community';

import { createErrorResponse } from './createFakeTransport';

export interface NetworkCondition {
  /** Delays the response only, so a request that times out has still been processed. */
  responseDelayMs?: number;
  isOffline?: boolean;
  /** Answers every request with this error, without processing it. */
  refusal?: ApiError;
}

export const SERVER_UNAVAILABLE = new ApiError('database_unavailable', 'Simulated refusal');

const ABNORMAL_CLOSE_CODE = 1006;

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error(`The request was aborted within its delay of ${delayMs} ms`));
    });
  });
}

/** Puts the current network condition between the app and the fake or real server. */
export function simulateNetwork(
  transport: ApiTransport,
  getCondition: () => NetworkCondition,
): ApiTransport {
  return {
    async sendRequest(request) {
      const { responseDelayMs, isOffline, refusal } = getCondition();
      if (isOffline) throw new TypeError('The simulated network is offline');
      if (refusal) return createErrorResponse(refusal);
      const response = await transport.sendRequest(request);
      if (responseDelayMs) await waitForDelay(responseDelayMs, request.signal);
      return response;
    },

    openSocket(path, handlers) {
      const { isOffline, refusal } = getCondition();
      if (!isOffline && !refusal) return transport.openSocket(path, handlers);
      const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
      return { send: () => undefined, close: () => clearTimeout(timer) };
    },
  };
}
