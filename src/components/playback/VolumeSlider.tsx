import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLevelSetting } from '@/src/hooks/playback/useLevelSetting';

import { PercentSlider } from '../ui/PercentSlider';

/** The volume of every sound, as a share of the maximum in Settings. */
export function VolumeSlider(): ReactElement {
  const { t } = useTranslation();
  const [volume, setVolume] = useLevelSetting('volume');
  return <PercentSlider label={t('playback.volume')} value={volume} onChange={setVolume} />;
}
