import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayNameForm } from '@/src/hooks/community/useDisplayNameForm';

import { Button } from '../ui/Button';

import { DisplayNameField } from './DisplayNameField';
import { SignInStep } from './SignInStep';

interface NameStepProps {
  /** The name that the server has generated. It stays if the member closes this step. */
  initialName: string;
  onSaved: () => void;
}

export function NameStep({ initialName, onSaved }: NameStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useDisplayNameForm(initialName, onSaved);
  return (
    <SignInStep
      icon="account-outline"
      heading={t('signIn.name.heading')}
      message={t('signIn.name.message')}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!form.isValid}
          isBusy={form.isPending}
          onPress={form.submitName}
        />
      }
    >
      <DisplayNameField form={form} />
    </SignInStep>
  );
}
