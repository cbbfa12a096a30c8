import { useRouter } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TAB_ROUTES: Href[] = ['/tones', '/community'];

interface NowPlayingRowProps {
  icon: IconName;
  title: string;
  detail: string;
  /** The screen that controls the sound or session. */
  href: Href;
  /** From 0 to 1, drawn along the bottom edge. */
  progress?: number;
  /** The row's buttons. */
  children: ReactNode;
}

export function NowPlayingRow({
  icon,
  title,
  detail,
  href,
  progress = 0,
  children,
}: NowPlayingRowProps): ReactElement {
  const router = useRouter();

  function handlePress(): void {
    // Navigating to a tab from a pushed screen would push a second copy of the tabs.
    if (TAB_ROUTES.includes(href) && router.canDismiss()) router.dismissTo(href);
    else router.navigate(href);
  }

  return (
    <View testID="now-playing" style={styles.row}>
      <Touchable role="link" onPress={handlePress} style={styles.link}>
        <Icon name={icon} color="accent" />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="valueSmall" color="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        </View>
      </Touchable>
      {children}
      <View style={[styles.progress, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
    paddingRight: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: palette.accentSurface,
  },
  link: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: palette.accent,
  },
});
