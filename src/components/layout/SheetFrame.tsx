import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/src/hooks/useGoBack';
import { palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

/** The sheet's header, and the strip of the screen below that stays visible. */
const RESERVED_HEIGHT = 120;

/** The scrolling body's height limit and bottom padding. */
interface BodyBounds {
  maxHeight: number;
  paddingBottom: number;
}

interface SheetFrameProps {
  title: string;
  children: (bounds: BodyBounds) => ReactNode;
}

/** The frame of a form sheet. It draws its own title, because Android sheets have no header. */
export function SheetFrame({ title, children }: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);

  // The sheet takes its content's height, so the content needs a limit at which it scrolls.
  const maxHeight = windowHeight - insets.top - keyboardHeight - RESERVED_HEIGHT;
  // iOS adds the bottom inset to the sheet's height. Android's sheet extends under the system bar.
  const paddingBottom = spacing.xl + (Platform.OS === 'android' ? insets.bottom : 0);

  return (
    <View collapsable={false} style={styles.sheet}>
      <View collapsable={false} style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} color="secondary" onPress={goBack} />
      </View>
      <View collapsable={false}>{children({ maxHeight, paddingBottom })}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', backgroundColor: palette.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
});
