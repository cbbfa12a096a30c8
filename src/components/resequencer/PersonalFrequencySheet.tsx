import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/src/hooks/useGoBack';
import { useSetting } from '@/src/hooks/useSetting';

import { FrequencyInputSheet } from '../tones/FrequencyInputSheet';
import { Button } from '../ui/Button';

export function PersonalFrequencySheet(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [personalHz, setPersonalHz] = useSetting('personalHz');

  function handleRemovePress(): void {
    setPersonalHz(undefined);
    goBack();
  }

  return (
    <FrequencyInputSheet
      title={t('resequencer.personal.title')}
      initialHz={personalHz}
      onSubmit={setPersonalHz}
    >
      {personalHz !== undefined && (
        <Button
          label={t('resequencer.personal.remove')}
          variant="plain"
          onPress={handleRemovePress}
        />
      )}
    </FrequencyInputSheet>
  );
}
