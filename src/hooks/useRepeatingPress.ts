import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_INTERVAL_MS = 80;

export interface RepeatingPressHandlers {
  onPress: () => void;
  onLongPress: () => void;
  onPressOut: () => void;
}

/** Returns Pressable handlers that call `onStep` once for a tap, and repeatedly while held. */
export function useRepeatingPress(onStep: () => void): RepeatingPressHandlers {
  const [isHeld, setIsHeld] = useState(false);
  const handleRepeat = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return {
    onPress: onStep,
    onLongPress() {
      onStep();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
