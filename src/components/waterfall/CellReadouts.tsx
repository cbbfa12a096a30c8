import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WaterfallCell } from '@/src/dsp/waterfall/waterfall';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import type { ReadoutChannel } from '@/src/hooks/useReadoutChannel';
import { NO_READING } from '@/src/i18n/createFormatters';

import { FrequencyReadouts } from '../plot/FrequencyReadouts';
import { Readout, ReadoutStrip } from '../ui/Readout';

interface CellReadoutsProps {
  readouts: ReadoutChannel<WaterfallCell | null>;
  hasCursor: boolean;
}

export function CellReadouts({ readouts, hasCursor }: CellReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const cell = useReadout(readouts, (value) => value);
  return (
    <ReadoutStrip>
      <FrequencyReadouts
        label={t(hasCursor ? 'waterfall.cursorHz' : 'measure.peakHz')}
        frequencyHz={cell?.frequencyHz ?? null}
      />
      <Readout label="dBFS" value={cell === null ? NO_READING : formatNumber(cell.levelDbfs)} />
    </ReadoutStrip>
  );
}
