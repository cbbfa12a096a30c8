import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/src/theme';

import { AppText } from '../ui/AppText';

const SIZE = 36;

/** The first character of a display name. */
export function Avatar({ name }: { name: string }): ReactElement {
  const [initial = ''] = name;
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.raised,
  },
});
