import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CARRIER_HZ, MIN_CARRIER_HZ } from '@/src/data/binauralBands';
import { useSoundSetting } from '@/src/hooks/playback/useSoundSetting';

import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import { Stepper } from '../ui/Stepper';

const SHORTCUTS_HZ = [100, 150, 200, 300, 400, 500];

export function CarrierSheet(): ReactElement {
  const { t } = useTranslation();
  const { value: carrierHz, saveValue: setCarrierHz } = useSoundSetting('carrierHz');
  const title = t('binaural.carrier');
  return (
    <Sheet title={title}>
      <Stepper
        label={title}
        unit="Hz"
        value={carrierHz}
        min={MIN_CARRIER_HZ}
        max={MAX_CARRIER_HZ}
        onChange={setCarrierHz}
      />
      <SegmentedPicker
        label={title}
        options={SHORTCUTS_HZ.map((value) => ({ value, label: String(value) }))}
        value={carrierHz}
        onChange={setCarrierHz}
      />
      <AppText variant="caption" color="secondary" isCentered>
        {t('binaural.carrierHint')}
      </AppText>
    </Sheet>
  );
}
