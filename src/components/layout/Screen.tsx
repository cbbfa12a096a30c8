import { Stack, useIsFocused } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { NowPlayingBar } from '../playback/NowPlayingBar';

import { ToastMessage } from './ToastMessage';
import { UnsavedChangesNotice } from './UnsavedChangesNotice';

export interface ScreenProps {
  title: string;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /**
   * `scroll`: full-width content that fills the screen and scrolls if it overflows.
   * `padded`: the same, with margins and gaps, for cards and forms.
   * `fixed`: for content that scrolls by itself, such as a list or a `StatusView`.
   */
  layout?: 'scroll' | 'padded' | 'fixed';
  /** The main buttons, which stay under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Set while the screen itself shows what is playing and its Stop button. */
  isNowPlayingHidden?: boolean;
  children: ReactNode;
}

/** The frame of every screen: header, safe area, keyboard avoidance, messages and now playing. */
export function Screen({
  title,
  headerLeft,
  headerRight,
  layout = 'scroll',
  footer,
  isNowPlayingHidden = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Every mounted screen receives keyboard events, and one behind a sheet must keep its layout.
  const isFocused = useIsFocused();
  // `automaticOffset` measures on layout, when a pushed screen may not be in the window yet.
  const headerHeight = useHeaderHeight();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <Stack.Screen
        options={{
          title,
          headerLeft: headerLeft === undefined ? undefined : () => headerLeft,
          headerRight: headerRight === undefined ? undefined : () => headerRight,
        }}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        enabled={isFocused}
        style={styles.fill}
      >
        <UnsavedChangesNotice />
        <View style={styles.fill}>
          {layout === 'fixed' ? (
            children
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, layout === 'padded' && styles.padded]}
            >
              {children}
            </ScrollView>
          )}
          <ToastMessage />
        </View>
        {!isNowPlayingHidden && <NowPlayingBar />}
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  padded: { gap: spacing.xl, padding: SCREEN_PADDING },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
