import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/src/api/ApiError';

import { useFormatters } from '../useFormatters';

import { useApi } from './useApi';

export interface CodeRequest {
  isPending: boolean;
  error: Error | null;
  /** When the server accepts the next request for the same address. */
  resendAtMs: number;
  requestCode: (email: string, onSent: () => void) => void;
  clearError: () => void;
}

/** Asks the server to mail a sign-in code, in the app's language. */
export function useCodeRequest(): CodeRequest {
  const api = useApi();
  const { language } = useFormatters();
  const [resendAtMs, setResendAtMs] = useState(0);

  function startCountdown(seconds: number): void {
    setResendAtMs(Date.now() + 1000 * seconds);
  }

  const { isPending, error, mutate, reset } = useMutation({
    mutationFn: (email: string) => api.requestSignInCode({ email, language }),
    onSuccess: (receipt) => startCountdown(receipt.resendAfterSeconds),
    onError(failure) {
      if (hasErrorCode(failure, 'rate_limited')) startCountdown(failure.retryAfterSeconds ?? 0);
    },
  });

  return {
    isPending,
    error,
    resendAtMs,
    requestCode: (email, onSent) => mutate(email, { onSuccess: onSent }),
    clearError: reset,
  };
}
