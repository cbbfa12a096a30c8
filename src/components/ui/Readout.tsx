import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from './AppText';
import { FittedValue } from './FittedValue';

interface ReadoutProps {
  label: string;
  value: string;
  color?: PaletteColor;
}

/** A monospaced value above its label. */
export function Readout({ label, value, color = 'text' }: ReadoutProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.readout}>
      <FittedValue color={color} isCentered>
        {value}
      </FittedValue>
      <AppText variant="label" color="muted" isCentered>
        {label}
      </AppText>
    </View>
  );
}

/** The row of readouts under a plot. */
export function ReadoutStrip({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.strip}>{children}</View>;
}

const styles = StyleSheet.create({
  readout: { flex: 1, gap: 2, paddingHorizontal: spacing.xs },
  strip: { flexDirection: 'row', paddingVertical: spacing.md, backgroundColor: palette.plot },
});
