import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/src/hooks/useFormatters';
import { useSetting } from '@/src/hooks/useSetting';

import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';

import { VolumeSlider } from './VolumeSlider';

export function VolumeSheet(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const [maxVolume] = useSetting('maxVolume');
  return (
    <Sheet title={t('playback.volume')}>
      <VolumeSlider />
      <AppText variant="caption" color="secondary">
        {t('playback.volumeHint', { maximum: formatPercent(maxVolume) })}
      </AppText>
    </Sheet>
  );
}
