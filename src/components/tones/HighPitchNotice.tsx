import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

/** Accompanies any tone for which `isHighPitched` is true. */
export function HighPitchNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice kind="warning" icon="ear-hearing" message={t('tones.highPitch')} />;
}
