import { selectIsSoundPlaying } from '@/src/store/playback/playbackSelectors';
import { toggleSound } from '@/src/store/playback/playbackThunks';
import type { Sound } from '@/src/store/playback/sound';

import { useAppDispatch, useAppSelector } from '../useStore';

export interface SoundToggle {
  isPlaying: boolean;
  togglePlayback: () => void;
}

export function useSoundToggle(sound: Sound): SoundToggle {
  const dispatch = useAppDispatch();
  return {
    isPlaying: useAppSelector((state) => selectIsSoundPlaying(state, sound)),
    togglePlayback: () => dispatch(toggleSound(sound)),
  };
}
