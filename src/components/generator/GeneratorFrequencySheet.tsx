import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSoundSetting } from '@/src/hooks/playback/useSoundSetting';

import { FrequencyInputSheet } from '../tones/FrequencyInputSheet';

export function GeneratorFrequencySheet(): ReactElement {
  const { t } = useTranslation();
  const { value, saveValue } = useSoundSetting('generatorHz');
  return (
    <FrequencyInputSheet
      title={t('generator.typeFrequency')}
      initialHz={value}
      onSubmit={saveValue}
    />
  );
}
