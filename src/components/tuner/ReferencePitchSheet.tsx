import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_A4_HZ, MAX_A4_HZ, MIN_A4_HZ } from '@/src/data/limits';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useSetting } from '@/src/hooks/useSetting';

import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import { Stepper } from '../ui/Stepper';

const COMMON_A4_FREQUENCIES_HZ = [432, DEFAULT_A4_HZ, 442, 444];

export function ReferencePitchSheet(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [a4Hz, setA4Hz] = useSetting('a4Hz');
  const title = t('tuner.referencePitch.title');
  return (
    <Sheet title={title}>
      <Stepper
        label={title}
        unit="Hz"
        value={a4Hz}
        min={MIN_A4_HZ}
        max={MAX_A4_HZ}
        onChange={setA4Hz}
      />
      <SegmentedPicker
        label={title}
        options={COMMON_A4_FREQUENCIES_HZ.map((value) => ({ value, label: formatNumber(value) }))}
        value={a4Hz}
        onChange={setA4Hz}
      />
      <AppText variant="caption" color="secondary" isCentered>
        {t('tuner.referencePitch.hint')}
      </AppText>
    </Sheet>
  );
}
