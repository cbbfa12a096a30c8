import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HYDROGEN_HZ, OXYGEN_HZ } from '@/src/data/tones';
import { useFormatters } from '@/src/hooks/useFormatters';

import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function ResequencerAboutSheet(): ReactElement {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  return (
    <Sheet title={t('resequencer.about.title')}>
      <AppText color="secondary">
        {t('resequencer.about.layers', {
          hydrogen: formatFrequency(HYDROGEN_HZ),
          oxygen: formatFrequency(OXYGEN_HZ),
        })}
      </AppText>
      <AppText color="secondary">{t('resequencer.about.helix')}</AppText>
      <Notice kind="info" message={t('resequencer.about.notice')} />
    </Sheet>
  );
}
