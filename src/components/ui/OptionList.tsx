import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, palette, radius, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import type { ChoiceProps, Option } from './Selectable';

export interface ListOption<Value> extends Option<Value> {
  detail?: string;
}

/** Radio rows, for a form sheet. */
export function OptionList<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, ListOption<Value>>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Selectable
            key={option.value}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <View style={styles.text}>
              <AppText variant="bodyStrong">{option.label}</AppText>
              {option.detail !== undefined && (
                <AppText variant="caption" color="secondary">
                  {option.detail}
                </AppText>
              )}
            </View>
            {isSelected && <Icon name="check" color="accent" />}
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.surface,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  selectedRow: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
  text: { flex: 1 },
});
