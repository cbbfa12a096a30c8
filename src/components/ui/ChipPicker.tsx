import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Selectable } from './Selectable';
import type { ChoiceProps, Option } from './Selectable';

/** A full-width row of pills that scrolls sideways. */
export function ChipPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Option<Value>>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Selectable
              key={option.value}
              isSelected={isSelected}
              onSelect={() => onChange(option.value)}
              style={styles.touchArea}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText variant="captionStrong" color={isSelected ? 'onAccent' : 'text'}>
                  {option.label}
                </AppText>
              </View>
            </Selectable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  selectedChip: { backgroundColor: palette.accent },
});
