import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayNameForm } from '@/src/hooks/community/useDisplayNameForm';

import { TextField } from '../ui/TextField';

export function DisplayNameField({ form }: { form: DisplayNameForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.name.label')}
      hint={t('account.name.hint')}
      error={form.errorMessage}
      value={form.name}
      onChangeText={form.changeName}
      onSubmitEditing={form.submitName}
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus
      enterKeyHint="done"
      selectTextOnFocus
    />
  );
}
