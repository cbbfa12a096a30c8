import { useTranslation } from 'react-i18next';

import { getPresetTonesInGroup } from '@/src/data/tones';
import type { ToneGroup } from '@/src/data/tones';
import { selectCustomTones } from '@/src/store/tones/customTonesSlice';

import { useAppSelector } from '../useStore';

export interface ToneIdGroup {
  title: string;
  /** Tone ids. */
  values: string[];
}

/** Returns the user's own tones and the presets of `groups`, for a picker. */
export function useToneGroups(groups: readonly ToneGroup[]): {
  customGroup: ToneIdGroup;
  presetGroups: ToneIdGroup[];
} {
  const { t } = useTranslation();
  const customTones = useAppSelector(selectCustomTones);
  return {
    customGroup: { title: t('tones.groups.custom'), values: customTones.map(({ id }) => id) },
    presetGroups: groups.map((group) => ({
      title: t(`tones.groups.${group}`),
      values: getPresetTonesInGroup(group).map(({ id }) => id),
    })),
  };
}
