import { useRef } from 'react';

import { useSoundSetting } from './useSoundSetting';

const SAVE_DELAY_MS = 300;

export type LevelName = 'volume' | 'hydrogenLevel' | 'oxygenLevel' | 'personalLevel';

/** Returns a level and a setter for a slider. A change is heard at once and saved when it rests. */
export function useLevelSetting(name: LevelName): [number, (level: number) => void] {
  const { value, previewValue, saveValue } = useSoundSetting(name);
  const saveTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  function setLevel(level: number): void {
    previewValue(level);
    clearTimeout(saveTimeout.current);
    saveTimeout.current = setTimeout(() => saveValue(level), SAVE_DELAY_MS);
  }

  return [value, setLevel];
}
