import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ParameterCellProps {
  label: string;
  value: string;
  /** Usually opens the parameter's form sheet. */
  onPress: () => void;
  isDisabled?: boolean;
}

export function ParameterCell({
  label,
  value,
  onPress,
  isDisabled,
}: ParameterCellProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={`${label}: ${value}`}
      style={styles.cell}
    >
      <AppText variant="value" isCentered style={styles.value}>
        {value}
      </AppText>
      <AppText variant="label" color="muted" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A hairline grid of cells. Long values and large text wrap onto further rows. */
export function ParameterRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    minWidth: '21%',
    maxWidth: '100%',
    minHeight: 64,
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  value: { fontSize: 15 },
});
