import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BASS_STRING_COUNTS, BASS_TUNINGS } from '@/src/data/tunings';
import { useDescribeStrings } from '@/src/hooks/tuner/useDescribeStrings';
import { useSetting } from '@/src/hooks/useSetting';

import { OptionSheet } from '../layout/OptionSheet';

export function BassStringsSheet(): ReactElement {
  const { t } = useTranslation();
  const describeStrings = useDescribeStrings();
  const [tuningId] = useSetting('bassTuningId');
  const [stringCount, setStringCount] = useSetting('bassStrings');

  const options = BASS_STRING_COUNTS.map((count) => ({
    value: count,
    label: t('tuner.stringCount', { count }),
    detail: describeStrings(BASS_TUNINGS[tuningId][count], tuningId),
  }));
  return (
    <OptionSheet
      title={t('tuner.strings')}
      options={options}
      value={stringCount}
      onChange={setStringCount}
    />
  );
}
