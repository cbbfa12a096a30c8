import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TONE_GROUPS } from '@/src/data/tones';
import { useToneGroups } from '@/src/hooks/tones/useToneGroups';
import { useToneLookup } from '@/src/hooks/tones/useToneLookup';

import { GroupedOptionSheet } from '../layout/GroupedOptionSheet';
import type { OptionText } from '../ui/OptionRow';

interface TonePickerSheetProps {
  title: string;
  /** Null selects "None". */
  toneId: string | null;
  /** Shown above the user's own tones. */
  customToneNote?: string;
  onSelect: (toneId: string | null) => void;
}

/** A form sheet that picks one preset or custom tone, or none. */
export function TonePickerSheet({
  title,
  toneId,
  customToneNote,
  onSelect,
}: TonePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const findTone = useToneLookup();
  const { customGroup, presetGroups } = useToneGroups(TONE_GROUPS);

  function describeTone(id: string | null): OptionText {
    const tone = id === null ? undefined : findTone(id);
    return { label: tone?.name ?? t('tones.none'), detail: tone?.frequencyText };
  }

  return (
    <GroupedOptionSheet
      title={title}
      groups={[{ values: [null] }, { ...customGroup, note: customToneNote }, ...presetGroups]}
      describeValue={describeTone}
      isSelected={(id) => id === toneId}
      onSelect={onSelect}
    />
  );
}
