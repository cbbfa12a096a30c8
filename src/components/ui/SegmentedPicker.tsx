import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Selectable } from './Selectable';
import type { ChoiceProps, Option } from './Selectable';

interface Segment<Value> extends Option<Value> {
  icon?: IconName;
}

export function SegmentedPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Segment<Value>>): ReactElement {
  // Segments are of equal width, except that a long label may borrow from the others.
  const minWidth = `${92 / options.length}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'secondary';
        return (
          <Selectable
            key={option.value}
            aria-label={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, isSelected && styles.selectedSegment]}
          >
            {option.icon !== undefined && <Icon name={option.icon} size={16} color={color} />}
            <AppText variant="captionStrong" color={color}>
              {option.label}
            </AppText>
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  // The border insets the highlight while the whole height stays touchable.
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: palette.surface,
    borderRadius: radius.md,
  },
  selectedSegment: { backgroundColor: palette.selected },
});
