import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BASS_TUNING_IDS,
  BASS_TUNINGS,
  GUITAR_TUNING_IDS,
  GUITAR_TUNINGS,
} from '@/src/data/tunings';
import { useDescribeStrings } from '@/src/hooks/tuner/useDescribeStrings';
import { useSetting } from '@/src/hooks/useSetting';

import { OptionSheet } from '../layout/OptionSheet';

export function TuningSheet(): ReactElement {
  const { t } = useTranslation();
  const describeStrings = useDescribeStrings();
  const [mode] = useSetting('tunerMode');
  const [bassStrings] = useSetting('bassStrings');
  const [bassTuningId, setBassTuningId] = useSetting('bassTuningId');
  const [guitarTuningId, setGuitarTuningId] = useSetting('guitarTuningId');

  if (mode === 'bass') {
    const options = BASS_TUNING_IDS.map((id) => ({
      value: id,
      label: t(`tuner.tunings.${id}`),
      detail: describeStrings(BASS_TUNINGS[id][bassStrings], id),
    }));
    return (
      <OptionSheet
        title={t('tuner.tuning')}
        options={options}
        value={bassTuningId}
        onChange={setBassTuningId}
      />
    );
  }

  const options = GUITAR_TUNING_IDS.map((id) => ({
    value: id,
    label: t(`tuner.tunings.${id}`),
    detail: describeStrings(GUITAR_TUNINGS[id], id),
  }));
  return (
    <OptionSheet
      title={t('tuner.tuning')}
      options={options}
      value={guitarTuningId}
      onChange={setGuitarTuningId}
    />
  );
}
