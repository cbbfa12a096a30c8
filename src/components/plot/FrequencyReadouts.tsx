import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { NO_READING } from '@/src/i18n/createFormatters';

import { Readout } from '../ui/Readout';

interface FrequencyReadoutsProps {
  label: string;
  frequencyHz: number | null;
}

/** Two cells of a readout strip: a frequency and its nearest note. */
export function FrequencyReadouts({ label, frequencyHz }: FrequencyReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasuredHz } = useMeasurementFormatters();
  const { getNearestNoteName } = useNoteNames();
  return (
    <>
      <Readout
        label={label}
        value={frequencyHz === null ? NO_READING : formatMeasuredHz(frequencyHz)}
      />
      <Readout
        label={t('measure.note')}
        value={frequencyHz === null ? NO_READING : getNearestNoteName(frequencyHz).text}
      />
    </>
  );
}
