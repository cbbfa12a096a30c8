import type { ParseKeys } from 'i18next';

import { ApiError } from './ApiError';
import type { ApiErrorCode } from './ApiError';

export interface ErrorDescription {
  messageKey: ParseKeys;
  values?: { count: number };
}

const MESSAGE_KEY_BY_CODE: Partial<Record<ApiErrorCode, ParseKeys>> = {
  timeout: 'api.timeout',
  network_error: 'api.networkError',
  invalid_code: 'api.invalidCode',
  unauthenticated: 'api.unauthenticated',
  access_denied: 'api.accessDenied',
  cannot_report_own_post: 'api.accessDenied',
  cannot_block_self: 'api.accessDenied',
  cannot_suspend_admin: 'api.cannotSuspendAdmin',
  account_suspended: 'api.accountSuspended',
  post_not_found: 'api.postNotFound',
  account_not_found: 'api.accountNotFound',
  validation_failed: 'api.validationFailed',
  body_too_large: 'api.validationFailed',
  mail_unavailable: 'api.mailUnavailable',
  rate_limited: 'api.retryLater',
};

/** Rounds up, so that a retry at the stated time succeeds. */
function describeRetryDelay(seconds: number): ErrorDescription {
  if (seconds < 60) return { messageKey: 'api.retryInSeconds', values: { count: seconds } };
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 90) return { messageKey: 'api.retryInMinutes', values: { count: minutes } };
  return { messageKey: 'api.retryInHours', values: { count: Math.ceil(minutes / 60) } };
}

/** Returns the translatable message for any error of a request. */
export function describeApiError(error: unknown): ErrorDescription {
  if (!(error instanceof ApiError)) return { messageKey: 'api.unexpected' };
  if (error.retryAfterSeconds !== null) return describeRetryDelay(error.retryAfterSeconds);
  return { messageKey: MESSAGE_KEY_BY_CODE[error.code] ?? 'api.unexpected' };
}
