import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { palette, radius, spacing } from '@/src/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[cardStyles.card, style]} />;
}

/** Also for a `Touchable` that looks like a card. */
export const cardStyles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.surface,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  /** Marks the card that is playing or chosen. */
  active: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
});
