import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TunerReadouts } from '@/src/hooks/tuner/useTuner';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import { NO_READING } from '@/src/i18n/createFormatters';

import { Readout, ReadoutStrip } from '../ui/Readout';

export function TunerReadoutStrip({ readouts }: { readouts: TunerReadouts }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const reading = useReadout(readouts, (value) => value);
  return (
    <ReadoutStrip>
      <Readout label="Hz" value={reading ? formatNumber(reading.frequencyHz, 2) : NO_READING} />
      <Readout
        label={t('tuner.cents')}
        value={reading ? formatSignedNumber(reading.cents, 1) : NO_READING}
        color={reading?.direction === 'inTune' ? 'inTune' : 'text'}
      />
      <Readout
        label={t('tuner.target')}
        value={reading ? formatNumber(reading.targetHz, 2) : NO_READING}
      />
    </ReadoutStrip>
  );
}
