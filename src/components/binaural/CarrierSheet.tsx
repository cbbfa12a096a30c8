import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CARRIER_HZ, MIN_CARRIER_HZ } from '@/src/data/binauralBands';
import { useSoundSetting } from '@/src/hooks/playback/useSoundSetting';

import { FrequencyInputSheet } from '../tones/FrequencyInputSheet';
import { AppText } from '../ui/AppText';

export function CarrierSheet(): ReactElement {
  const { t } = useTranslation();
  const { value: carrierHz, saveValue: saveCarrierHz } = useSoundSetting('carrierHz');
  return (
    <FrequencyInputSheet
      title={t('binaural.carrier')}
      initialHz={carrierHz}
      minHz={MIN_CARRIER_HZ}
      maxHz={MAX_CARRIER_HZ}
      onSubmit={saveCarrierHz}
    >
      <AppText variant="caption" color="secondary" isCentered>
        {t('binaural.carrierHint')}
      </AppText>
    </FrequencyInputSheet>
  );
}
