import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from './AppText';

/** A full-width band with an orange heading. */
export function SectionBand({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.band}>
      <AppText role="heading" variant="overline" color="accent">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
    backgroundColor: palette.surface,
  },
});
