import {
  previewSoundSettings,
  saveSoundSettings,
  selectSoundSettings,
} from '@/src/store/playback/soundSettingsSlice';
import type { SoundSettings } from '@/src/store/playback/soundSettingsSlice';

import { useAppDispatch, useAppSelector } from '../useStore';

export interface SoundSetting<Value> {
  value: Value;
  /** For a moving finger: the value is heard and shown, but not written to storage. */
  previewValue: (value: Value) => void;
  saveValue: (value: Value) => void;
}

/** The caller renders on every preview of `name`, so it should be a leaf component. */
export function useSoundSetting<Name extends keyof SoundSettings>(
  name: Name,
): SoundSetting<SoundSettings[Name]> {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector((state) => selectSoundSettings(state)[name]),
    previewValue: (value) => dispatch(previewSoundSettings({ [name]: value })),
    saveValue: (value) => dispatch(saveSoundSettings({ [name]: value })),
  };
}
