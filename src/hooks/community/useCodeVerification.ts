import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/src/api/ApiError';
import type { SignInResult } from '@/src/api/generated';
import { findSignInCode, parseCodeInput, SIGN_IN_CODE_LENGTH } from '@/src/api/inputRules';
import { signIn } from '@/src/store/community/accountThunks';

import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

import { useErrorTranslator } from './useErrorTranslator';

export interface CodeVerification {
  code: string;
  isPending: boolean;
  errorMessage: string | null;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  pasteCode: () => Promise<void>;
  submitCode: () => void;
}

export function useCodeVerification(
  email: string,
  onSignedIn: (result: SignInResult) => void,
): CodeVerification {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clipboard, haptics } = useServices();
  const translateError = useErrorTranslator();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { isPending, mutate } = useMutation({
    mutationFn: (digits: string) => dispatch(signIn({ email, code: digits })),
    onError(error) {
      haptics.playPattern('warning');
      setErrorMessage(translateError(error));
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
  });

  function verifyCode(digits: string): void {
    setErrorMessage(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) mutate(digits, { onSuccess: onSignedIn });
  }

  function changeCode(text: string): void {
    // A code is single use, so a second request with it would fail.
    if (isPending) return;
    const digits = parseCodeInput(text);
    setCode(digits);
    verifyCode(digits);
  }

  return {
    code,
    isPending,
    errorMessage,
    changeCode,
    async pasteCode() {
      const pastedCode = findSignInCode(await clipboard.readText().catch(() => ''));
      if (pastedCode === null) setErrorMessage(t('signIn.code.notOnClipboard'));
      else changeCode(pastedCode);
    },
    submitCode: () => verifyCode(code),
  };
}
