import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

export function PlotCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="muted" isCentered style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md },
});
