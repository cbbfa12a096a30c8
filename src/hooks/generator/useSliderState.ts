import { useEffect, useEffectEvent } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { convertHzToPosition } from '@/src/dsp/spectrum/logAxis';

import { useAppStore } from '../useStore';

import { useGeneratorFrequency } from './useGeneratorFrequency';

export interface SliderState {
  /** 0 at 20 Hz and 1 at 20 kHz. */
  position: SharedValue<number>;
  isDragging: SharedValue<boolean>;
}

/** The gesture sets `position` during a drag. At other times it follows the stored frequency. */
export function useSliderState(): SliderState {
  const store = useAppStore();
  const { getFrequency } = useGeneratorFrequency();
  const position = useSharedValue(convertHzToPosition(getFrequency()));
  const isDragging = useSharedValue(false);

  const followStore = useEffectEvent(() => {
    const storedPosition = convertHzToPosition(getFrequency());
    // Runs on the UI thread, where `isDragging` is current and reading it does not block.
    scheduleOnUI(() => {
      'worklet';
      if (!isDragging.get()) position.set(storedPosition);
    });
  });
  useEffect(() => store.subscribe(() => followStore()), [store]);

  return { position, isDragging };
}
