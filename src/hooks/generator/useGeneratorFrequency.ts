import {
  previewSoundSettings,
  saveSoundSettings,
  selectSoundSettings,
} from '@/src/store/playback/soundSettingsSlice';

import { useAppStore } from '../useStore';

export interface GeneratorFrequency {
  getFrequency: () => number;
  /** The frequency is heard and shown, but not written to storage. */
  previewFrequency: (frequencyHz: number) => void;
  /** Writes `frequencyHz`, by default the previewed one. */
  saveFrequency: (frequencyHz?: number) => void;
}

/** Reads and changes the frequency without rendering the caller, since it changes at touch rate. */
export function useGeneratorFrequency(): GeneratorFrequency {
  const store = useAppStore();

  function getFrequency(): number {
    return selectSoundSettings(store.getState()).generatorHz;
  }

  return {
    getFrequency,
    previewFrequency(generatorHz) {
      if (generatorHz !== getFrequency()) store.dispatch(previewSoundSettings({ generatorHz }));
    },
    saveFrequency(frequencyHz) {
      store.dispatch(saveSoundSettings({ generatorHz: frequencyHz ?? getFrequency() }));
    },
  };
}
