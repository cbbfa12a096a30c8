import { ApiError } from '@/src/api/ApiError';
import type { ApiErrorCode } from '@/src/api/ApiError';
import type { Health } from '@/src/api/generated';
import { zLiveAuthentication } from '@/src/api/generated/zod.gen';
import { UNAUTHENTICATED_CLOSE_CODE } from '@/src/api/subscribeToLiveEvents';
import type { ApiTransport, HttpResponse, Socket, SocketHandlers } from '@/src/services/community';

import { ACCOUNT_ROUTES } from './accountRoutes';
import { ADMIN_ROUTES } from './adminRoutes';
import type { FakeDatabase, LiveSubscriber } from './fakeDatabase';
import { throwApiError } from './fakeRouting';
import type { RouteContext, RouteTable } from './fakeRouting';
import { POST_ROUTES } from './postRoutes';

const ROUTES: RouteTable = {
  ...ACCOUNT_ROUTES,
  ...POST_ROUTES,
  ...ADMIN_ROUTES,
  'GET /health': (): Health => ({ status: 'ok' }),
};

const UUID_PATTERN = /[0-9a-f-]{36}/;

/** Every other code that the fake uses has status 403. */
const STATUS_BY_CODE: Partial<Record<ApiErrorCode, number>> = {
  invalid_code: 400,
  unauthenticated: 401,
  post_not_found: 404,
  account_not_found: 404,
  route_not_found: 404,
  validation_failed: 422,
  rate_limited: 429,
  database_unavailable: 503,
};

export function createErrorResponse({ code, message, retryAfterSeconds }: ApiError): HttpResponse {
  return {
    status: STATUS_BY_CODE[code] ?? 403,
    bodyText: JSON.stringify({ code, message, invalidFields: [], retryAfterSeconds }),
  };
}

function openFakeSocket(database: FakeDatabase, handlers: SocketHandlers): Socket {
  let isClosed = false;
  const subscriber: LiveSubscriber = {
    token: '',
    sendEvent: (event) => handlers.onMessage(JSON.stringify(event)),
    closeAsUnauthenticated() {
      database.subscribers.delete(subscriber);
      // As over a network, the response to the request that revoked the token arrives first.
      setTimeout(() => isClosed || handlers.onClose(UNAUTHENTICATED_CLOSE_CODE));
    },
  };
  void Promise.resolve().then(() => isClosed || handlers.onOpen());

  return {
    send(text) {
      subscriber.token = zLiveAuthentication.parse(JSON.parse(text)).token;
      if (database.accountByToken.has(subscriber.token)) database.subscribers.add(subscriber);
      else subscriber.closeAsUnauthenticated();
    },
    close() {
      isClosed = true;
      database.subscribers.delete(subscriber);
    },
  };
}

/** Serves the API's routes from `database`. `deliverCode` receives each sign-in code. */
export function createFakeTransport(
  database: FakeDatabase,
  deliverCode: RouteContext['deliverCode'] = () => undefined,
): ApiTransport {
  return {
    async sendRequest({ method, path, token, body }) {
      const [pathname, query] = path.split('?');
      const id = UUID_PATTERN.exec(pathname)?.[0] ?? '';
      const cursor = new URLSearchParams(query).get('cursor');
      const routeKey = `${method} ${pathname.replace(UUID_PATTERN, '{id}')}`;
      try {
        const handleRoute = ROUTES[routeKey] ?? throwApiError('route_not_found');
        const result = handleRoute({ database, token, body, id, cursor, deliverCode });
        if (result === undefined) return { status: 204, bodyText: '' };
        return { status: routeKey === 'POST /posts' ? 201 : 200, bodyText: JSON.stringify(result) };
      } catch (error) {
        if (error instanceof ApiError) return createErrorResponse(error);
        throw error;
      }
    },
    openSocket: (_path, handlers) => openFakeSocket(database, handlers),
  };
}
