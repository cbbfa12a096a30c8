import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSoundSetting } from '@/src/hooks/playback/useSoundSetting';
import { useFormatters } from '@/src/hooks/useFormatters';

import { ParameterCell } from '../ui/ParameterCell';

/** For a screen that has no room for `VolumeSlider`. */
export function VolumeCell(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatPercent } = useFormatters();
  const { value: volume } = useSoundSetting('volume');
  return (
    <ParameterCell
      label={t('playback.volume')}
      value={formatPercent(volume)}
      onPress={() => router.navigate('/volume')}
    />
  );
}
