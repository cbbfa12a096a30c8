import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

interface SkiaObject {
  dispose: () => void;
}

/**
 * Holds a Skia path or image that is replaced on every frame, and disposes of the replaced ones.
 * Drawing a disposed object throws, so disposal runs on the UI thread and one replacement late.
 */
export function useSkiaObject<Value extends SkiaObject | null>(
  createInitialValue: () => Value,
): [SharedValue<Value>, (value: Value) => void] {
  const [initialValue] = useState(createInitialValue);
  const current = useSharedValue(initialValue);
  const previous = useSharedValue<Value | null>(null);

  function replace(value: Value): void {
    scheduleOnUI(() => {
      'worklet';
      previous.get()?.dispose();
      previous.set(current.get());
      current.set(value);
    });
  }

  return [current, replace];
}
