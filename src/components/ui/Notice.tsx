import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

type NoticeKind = 'info' | 'success' | 'warning' | 'error';

const APPEARANCES: Record<NoticeKind, { icon: IconName; color: PaletteColor; fill: PaletteColor }> =
  {
    info: { icon: 'information-outline', color: 'secondary', fill: 'surface' },
    success: { icon: 'check-circle', color: 'accent', fill: 'raised' },
    warning: { icon: 'alert-outline', color: 'warning', fill: 'warningSurface' },
    error: { icon: 'alert-circle-outline', color: 'error', fill: 'errorSurface' },
  };

interface NoticeProps {
  kind: NoticeKind;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline banner. */
export function Notice({ kind, message, icon, action }: NoticeProps): ReactElement {
  const appearance = APPEARANCES[kind];
  return (
    <View style={[styles.notice, { backgroundColor: palette[appearance.fill] }]}>
      <Icon name={icon ?? appearance.icon} size={20} color={appearance.color} />
      <View style={styles.content}>
        <AppText
          role={kind === 'error' ? 'alert' : undefined}
          variant="caption"
          style={styles.message}
        >
          {message}
        </AppText>
        {action !== undefined && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="captionStrong" color="accent" isCentered>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  // A long action label moves to a line of its own.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
