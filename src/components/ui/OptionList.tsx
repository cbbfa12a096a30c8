import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { OptionRow } from './OptionRow';
import type { OptionText } from './OptionRow';
import type { ChoiceProps, Option } from './Selectable';

export type ListOption<Value> = Option<Value> & OptionText;

/** Radio rows, for a form sheet. */
export function OptionList<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, ListOption<Value>>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          label={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
