import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BELL_INTERVALS_MIN } from '@/src/data/sessions';
import { useTimerSetup } from '@/src/hooks/sessions/useTimerSetup';

import { OptionSheet } from '../layout/OptionSheet';

export function BellSheet(): ReactElement {
  const { t } = useTranslation();
  const { request, setOptions } = useTimerSetup();
  const options = BELL_INTERVALS_MIN.map((value) => ({
    value,
    label: value === 0 ? t('session.off') : t('session.bell.every', { value }),
    detail: value * 60 >= request.durationSec ? t('session.bell.tooLong') : undefined,
  }));
  return (
    <OptionSheet
      title={t('session.bell.title')}
      options={options}
      value={request.bellIntervalMin}
      onChange={(bellIntervalMin) => setOptions({ bellIntervalMin })}
    />
  );
}
