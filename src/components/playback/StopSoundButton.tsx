import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/src/hooks/useStore';
import { stopSound } from '@/src/store/playback/playbackThunks';

import { IconButton } from '../ui/IconButton';

export function StopSoundButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="stop"
      label={t('common.stop')}
      color="onAccent"
      fill="accent"
      onPress={() => dispatch(stopSound())}
    />
  );
}
