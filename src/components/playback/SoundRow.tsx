import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '@/src/hooks/playback/useClockValue';
import { useSoundDescriber } from '@/src/hooks/playback/useSoundDescriber';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { selectPausedSound } from '@/src/store/playback/playbackSlice';
import { playSound } from '@/src/store/playback/playbackThunks';
import type { Sound } from '@/src/store/playback/sound';

import { IconButton } from '../ui/IconButton';

import { formatClock } from './formatClock';
import { NowPlayingRow } from './NowPlayingRow';
import { StopSoundButton } from './StopSoundButton';

const ROUTE_BY_SOUND_KIND: Record<Sound['kind'], Href> = {
  tone: '/tones',
  frequency: '/community',
  generator: '/generator',
  binaural: '/binaural',
  resequencer: '/resequencer',
};

/** A sound that plays, or is paused, outside a session. */
export function SoundRow({ sound }: { sound: Sound }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const description = useSoundDescriber()(sound);
  const isPaused = useAppSelector(selectPausedSound) !== null;
  const startedAtMs = useAppSelector((state) => state.playback.startedAtMs);
  const elapsedSec = useClockValue((nowMs) =>
    Math.max(0, Math.floor((nowMs - startedAtMs) / 1000)),
  );
  if (!description) return null;

  return (
    <NowPlayingRow
      icon="waveform"
      title={description.name}
      detail={`${description.frequencyText} · ${isPaused ? t('playback.paused') : formatClock(elapsedSec)}`}
      href={ROUTE_BY_SOUND_KIND[sound.kind]}
    >
      {isPaused && (
        <IconButton
          icon="play"
          label={t('common.resume')}
          onPress={() => dispatch(playSound(sound))}
        />
      )}
      <StopSoundButton />
    </NowPlayingRow>
  );
}
