import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FADE_OUT_DURATIONS_SEC } from '@/src/data/sessions';
import { useTimerSetup } from '@/src/hooks/sessions/useTimerSetup';

import { OptionSheet } from '../layout/OptionSheet';

import { formatOptionalDuration } from './formatOptionalDuration';

export function FadeSheet(): ReactElement {
  const { t } = useTranslation();
  const { request, setOptions } = useTimerSetup();
  return (
    <OptionSheet
      title={t('session.fade.title')}
      options={FADE_OUT_DURATIONS_SEC.map((value) => ({
        value,
        label: formatOptionalDuration(t, value),
      }))}
      value={request.fadeOutSec}
      onChange={(fadeOutSec) => setOptions({ fadeOutSec })}
    />
  );
}
