import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSound } from '@/src/store/playback/playbackThunks';

import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

import { convertSliderPositionToHz } from './frequencySteps';
import { useGeneratorFrequency } from './useGeneratorFrequency';
import type { SliderState } from './useSliderState';

/** A touch this close to the thumb's center holds the thumb where it is. */
const GRAB_RADIUS = 12;
/** A resting finger drifts by less than this, and must not change a typed frequency. */
const MIN_DRAG_DISTANCE = 2;

export interface SliderTrack {
  /** The x of position 0, in the coordinates of the view that has the gesture. */
  startX: number;
  length: number;
}

/** Moves the thumb on the UI thread. The tone starts on touch, glides, and continues on release. */
export function useSliderGesture(
  { position, isDragging }: SliderState,
  { startX, length }: SliderTrack,
): PanGesture {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { previewFrequency, saveFrequency } = useGeneratorFrequency();
  const grabOffset = useSharedValue(0);
  const hasMoved = useSharedValue(false);

  function previewPosition(newPosition: number): void {
    previewFrequency(convertSliderPositionToHz(newPosition));
  }

  function startTone(): void {
    haptics.playPattern('light');
    dispatch(playSound({ kind: 'generator' }));
  }

  function moveThumb(x: number): void {
    'worklet';
    const newPosition = clamp((x - startX) / length, 0, 1);
    position.set(newPosition);
    scheduleOnRN(previewPosition, newPosition);
  }

  return Gesture.Pan()
    .withTestId('frequency-slider')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x }) => {
      'worklet';
      const offset = x - (startX + position.get() * length);
      const isOnThumb = Math.abs(offset) <= GRAB_RADIUS;
      isDragging.set(true);
      hasMoved.set(false);
      grabOffset.set(isOnThumb ? offset : 0);
      if (!isOnThumb) moveThumb(x);
      scheduleOnRN(startTone);
    })
    .onUpdate(({ x, translationX }) => {
      'worklet';
      if (Math.abs(translationX) >= MIN_DRAG_DISTANCE) hasMoved.set(true);
      if (hasMoved.get()) moveThumb(x - grabOffset.get());
    })
    .onFinalize(() => {
      'worklet';
      isDragging.set(false);
      scheduleOnRN(saveFrequency);
    });
}
