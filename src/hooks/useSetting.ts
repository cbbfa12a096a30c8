import { selectSettings, updateSettings } from '@/src/store/settings/settingsSlice';
import type { Settings } from '@/src/store/settings/settingsSlice';

import { useAppDispatch, useAppSelector } from './useStore';

/** Returns one stored setting and its setter. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSettings(state)[name]);

  function setValue(newValue: Settings[Name]): void {
    const changes: Partial<Settings> = {};
    changes[name] = newValue;
    dispatch(updateSettings(changes));
  }

  return [value, setValue];
}
