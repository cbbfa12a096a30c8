import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInResult } from '@/src/api/generated';
import { SIGN_IN_CODE_LENGTH } from '@/src/api/inputRules';
import type { CodeRequest } from '@/src/hooks/community/useCodeRequest';
import { useCodeVerification } from '@/src/hooks/community/useCodeVerification';
import { useErrorTranslator } from '@/src/hooks/community/useErrorTranslator';
import { useClockValue } from '@/src/hooks/playback/useClockValue';
import { useAppDispatch } from '@/src/hooks/useStore';
import { showToast } from '@/src/store/toastSlice';

import { formatClock } from '../playback/formatClock';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

import { CodeField } from './CodeField';
import { SignInStep } from './SignInStep';

interface ResendRowProps {
  email: string;
  codeRequest: CodeRequest;
}

function ResendRow({ email, codeRequest }: ResendRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPending, resendAtMs, requestCode } = codeRequest;
  const remainingSeconds = useClockValue((nowMs) =>
    Math.max(0, Math.ceil((resendAtMs - nowMs) / 1000)),
  );

  function handleResend(): void {
    requestCode(email, () =>
      dispatch(showToast({ kind: 'success', messageKey: 'signIn.code.resent' })),
    );
  }

  return (
    <ListRow
      icon="email-sync-outline"
      label={t('signIn.code.resend')}
      value={remainingSeconds > 0 ? formatClock(remainingSeconds) : undefined}
      onPress={remainingSeconds > 0 || isPending ? undefined : handleResend}
    />
  );
}

interface CodeStepProps extends ResendRowProps {
  onChangeEmail: () => void;
  onSignedIn: (result: SignInResult) => void;
}

export function CodeStep({
  email,
  codeRequest,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const verification = useCodeVerification(email, onSignedIn);

  return (
    <SignInStep
      icon="email-open-outline"
      heading={t('signIn.code.heading')}
      message={t('signIn.code.message', { email })}
      footer={
        <Button
          label={t('signIn.title')}
          isDisabled={verification.code.length < SIGN_IN_CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={verification.submitCode}
        />
      }
    >
      <CodeField
        code={verification.code}
        errorMessage={verification.errorMessage}
        onChangeText={verification.changeCode}
      />
      {codeRequest.error !== null && (
        <Notice kind="error" message={translateError(codeRequest.error)} />
      )}
      <ListGroup>
        <ListRow
          icon="content-paste"
          label={t('signIn.code.paste')}
          onPress={verification.pasteCode}
        />
        <ResendRow email={email} codeRequest={codeRequest} />
        <ListRow
          icon="email-edit-outline"
          label={t('signIn.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </ListGroup>
    </SignInStep>
  );
}
