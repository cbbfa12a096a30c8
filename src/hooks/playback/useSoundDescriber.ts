import { useTranslation } from 'react-i18next';

import { BEAT_HZ_BY_BAND } from '@/src/data/binauralBands';
import { findPresetTone, HYDROGEN_HZ, OXYGEN_HZ } from '@/src/data/tones';
import type { Sound } from '@/src/store/playback/sound';
import { soundSettingsSlice } from '@/src/store/playback/soundSettingsSlice';
import { selectCustomTones } from '@/src/store/tones/customTonesSlice';

import { useFormatters } from '../useFormatters';
import { useAppSelector } from '../useStore';

export interface SoundDescription {
  name: string;
  /** For example "528 Hz". */
  frequencyText: string;
  /** Fits a parameter cell. */
  shortName: string;
}

/** Returns a function that describes a sound. It returns null for silence or a deleted tone. */
export function useSoundDescriber(): (sound: Sound | null) => SoundDescription | null {
  const { t } = useTranslation();
  const { formatCompactNumber, formatFrequency } = useFormatters();
  const customTones = useAppSelector(selectCustomTones);
  // The saved value, because the draft would render every caller at touch rate.
  const generatorHz = useAppSelector((state) => soundSettingsSlice.selectValue(state).generatorHz);

  function describe(name: string, frequenciesHz: number[], shortName?: string): SoundDescription {
    const frequencyText = frequenciesHz.map(formatFrequency).join(' + ');
    const defaultShortName =
      frequenciesHz.length === 1 ? frequencyText : frequenciesHz.map(formatCompactNumber).join('+');
    return { name, frequencyText, shortName: shortName ?? defaultShortName };
  }

  function describeTone(toneId: string): SoundDescription | null {
    const preset = findPresetTone(toneId);
    if (preset)
      return describe(
        t(preset.nameKey),
        preset.layers.map(({ hz }) => hz),
      );
    const customTone = customTones.find(({ id }) => id === toneId);
    return customTone ? describe(customTone.name, [customTone.hz]) : null;
  }

  return (sound) => {
    switch (sound?.kind) {
      case undefined:
        return null;
      case 'tone':
        return describeTone(sound.toneId);
      case 'frequency':
        return describe(t('playback.sharedTone'), [sound.hz]);
      case 'generator':
        return describe(t('tools.generator'), [generatorHz]);
      case 'resequencer':
        return describe(t('tools.resequencer'), [HYDROGEN_HZ, OXYGEN_HZ]);
      case 'binaural': {
        const band = t(`binaural.bands.${sound.band}.name`);
        return describe(t('binaural.soundName', { band }), [BEAT_HZ_BY_BAND[sound.band]], band);
      }
    }
  };
}
