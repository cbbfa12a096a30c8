import type { HttpResponse } from '@/src/services/community';

import type { ErrorCode } from './generated';
import { zErrorResponse } from './generated/zod.gen';
import { parseJson } from './parseJson';

/** The server's codes, and the failures that only the client can detect. */
export type ApiErrorCode = ErrorCode | 'timeout' | 'network_error' | 'invalid_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Set for `rate_limited`. */
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds: number | null = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** For a body that has no known code, such as a proxy's error page. */
const FALLBACK_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthenticated',
  403: 'access_denied',
  429: 'rate_limited',
};

export function createResponseError({ status, bodyText }: HttpResponse): ApiError {
  const body = parseJson(bodyText, zErrorResponse);
  if (body !== undefined) return new ApiError(body.code, body.message, body.retryAfterSeconds);
  const code = FALLBACK_CODE_BY_STATUS[status] ?? 'internal_error';
  return new ApiError(code, `Response with status ${status} has no ErrorResponse body`);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the request got no response. The server may still have processed it. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'network_error');
}
