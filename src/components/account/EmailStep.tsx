import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/src/api/ApiError';
import { normalizeEmail } from '@/src/api/inputRules';
import type { CodeRequest } from '@/src/hooks/community/useCodeRequest';
import { useErrorTranslator } from '@/src/hooks/community/useErrorTranslator';

import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

import { SignInStep } from './SignInStep';

interface EmailStepProps {
  emailText: string;
  codeRequest: CodeRequest;
  onChangeText: (text: string) => void;
  onContinue: () => void;
}

export function EmailStep({
  emailText,
  codeRequest: { isPending, error, requestCode, clearError },
  onChangeText,
  onContinue,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const email = normalizeEmail(emailText);

  function getErrorMessage(): string | undefined {
    if (hasErrorCode(error, 'validation_failed')) return t('signIn.email.invalid');
    return error === null ? undefined : translateError(error);
  }

  function handleSubmit(): void {
    if (email !== '' && !isPending) requestCode(email, onContinue);
  }

  function handleChangeText(text: string): void {
    clearError();
    onChangeText(text);
  }

  function handleExistingCode(): void {
    clearError();
    onContinue();
  }

  return (
    <SignInStep
      icon="email-outline"
      heading={t('signIn.email.heading')}
      message={t('signIn.email.message')}
      footer={
        <Button
          label={t('signIn.email.send')}
          isDisabled={email === ''}
          isBusy={isPending}
          onPress={handleSubmit}
        />
      }
    >
      <TextField
        label={t('account.email')}
        hint={t('signIn.email.hint')}
        error={getErrorMessage()}
        value={emailText}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        inputMode="email"
      />
      {hasErrorCode(error, 'rate_limited', 'timeout') && (
        <Button variant="plain" label={t('signIn.email.hasCode')} onPress={handleExistingCode} />
      )}
    </SignInStep>
  );
}
