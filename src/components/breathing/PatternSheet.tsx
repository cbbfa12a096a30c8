import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BREATHING_PATTERN_IDS } from '@/src/data/breathingPatterns';
import { useBreathingSetup } from '@/src/hooks/breathing/useBreathingSetup';

import { OptionSheet } from '../layout/OptionSheet';

export function PatternSheet(): ReactElement {
  const { t } = useTranslation();
  const { patternId, updateSetup } = useBreathingSetup();
  const options = BREATHING_PATTERN_IDS.map((value) => ({
    value,
    label: t(`breathing.patterns.${value}.name`),
    detail: t(`breathing.patterns.${value}.phases`),
  }));
  return (
    <OptionSheet
      title={t('breathing.pattern')}
      options={options}
      value={patternId}
      onChange={(value) => updateSetup({ patternId: value })}
    />
  );
}
