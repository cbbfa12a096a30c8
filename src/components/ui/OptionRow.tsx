import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, palette, radius, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Selectable } from './Selectable';

export interface OptionText {
  label: string;
  detail?: string;
}

interface OptionRowProps extends OptionText {
  isSelected: boolean;
  onSelect: () => void;
}

export function OptionRow({ label, detail, isSelected, onSelect }: OptionRowProps): ReactElement {
  return (
    <Selectable
      isSelected={isSelected}
      onSelect={onSelect}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check" color="accent" />}
    </Selectable>
  );
}

const styles = StyleSheet.create({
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
