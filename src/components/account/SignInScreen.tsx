import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInResult } from '@/src/api/generated';
import { normalizeEmail } from '@/src/api/inputRules';
import { useCodeRequest } from '@/src/hooks/community/useCodeRequest';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';

import { Button } from '../ui/Button';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';
import { SignInStep } from './SignInStep';

/** Opens over whatever the user was doing, to which it returns. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const profile = useAppSelector(selectProfile);
  const codeRequest = useCodeRequest();
  const [step, setStep] = useState<'email' | 'code' | 'name'>('email');
  const [emailText, setEmailText] = useState('');

  function handleSignedIn({ isNewAccount }: SignInResult): void {
    if (isNewAccount) setStep('name');
    else goBack();
  }

  if (step === 'code') {
    return (
      <CodeStep
        email={normalizeEmail(emailText)}
        codeRequest={codeRequest}
        onChangeEmail={() => setStep('email')}
        onSignedIn={handleSignedIn}
      />
    );
  }
  if (profile === null) {
    return (
      <EmailStep
        emailText={emailText}
        codeRequest={codeRequest}
        onChangeText={setEmailText}
        onContinue={() => setStep('code')}
      />
    );
  }
  if (step === 'name') return <NameStep initialName={profile.displayName} onSaved={goBack} />;
  return (
    <SignInStep
      icon="account-check-outline"
      heading={t('signIn.alreadySignedIn')}
      message={profile.email}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    />
  );
}
