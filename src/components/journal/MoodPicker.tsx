import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MOODS } from '@/src/store/journal/entry';
import type { Mood } from '@/src/store/journal/entry';
import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/src/theme';

import { SectionBand } from '../ui/SectionBand';
import { Selectable } from '../ui/Selectable';

import { MoodFace } from './MoodFace';

interface MoodPickerProps {
  value: Mood;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionBand title={`${t('journal.fields.mood')} · ${t(`journal.moods.${value}`)}`} />
      <View role="radiogroup" aria-label={t('journal.fields.mood')} style={styles.row}>
        {MOODS.map((mood) => (
          <Selectable
            key={mood}
            aria-label={t('journal.moodOption', { name: t(`journal.moods.${mood}`), mood })}
            isSelected={mood === value}
            onSelect={() => onChange(mood)}
            style={[styles.option, mood === value && styles.selectedOption]}
          >
            <MoodFace mood={mood} size={36} isMuted={mood !== value} />
          </Selectable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  selectedOption: { backgroundColor: palette.surface },
});
