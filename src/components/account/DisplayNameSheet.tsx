import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayNameForm } from '@/src/hooks/community/useDisplayNameForm';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';

import { AccessGate } from '../community/AccessGate';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';

import { DisplayNameField } from './DisplayNameField';

function DisplayNameEditor(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const currentName = useAppSelector((state) => selectProfile(state)?.displayName ?? '');
  const form = useDisplayNameForm(currentName, goBack);
  return (
    <>
      <DisplayNameField form={form} />
      <Button
        label={t('common.save')}
        isDisabled={!form.isValid}
        isBusy={form.isPending}
        onPress={form.submitName}
      />
    </>
  );
}

export function DisplayNameSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.name.change')}>
      <AccessGate>
        <DisplayNameEditor />
      </AccessGate>
    </Sheet>
  );
}
