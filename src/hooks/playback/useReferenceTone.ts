import { selectReferenceToneHz, stopReferenceTone } from '@/src/store/playback/playbackSlice';
import { playReferenceTone } from '@/src/store/playback/playbackThunks';

import { useAppDispatch, useAppSelector } from '../useStore';

export interface ReferenceTone {
  isSounding: boolean;
  /** Sounds `frequencyHz` for two seconds. */
  playReferenceTone: (frequencyHz: number) => void;
  stopReferenceTone: () => void;
}

export function useReferenceTone(): ReferenceTone {
  const dispatch = useAppDispatch();
  return {
    isSounding: useAppSelector((state) => selectReferenceToneHz(state) !== null),
    playReferenceTone: (frequencyHz) => dispatch(playReferenceTone(frequencyHz)),
    stopReferenceTone: () => dispatch(stopReferenceTone()),
  };
}
