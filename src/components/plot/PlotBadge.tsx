import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';

interface PlotBadgeProps {
  icon: IconName;
  label: string;
}

/** Says over a plot why it is not moving. */
export function PlotBadge({ icon, label }: PlotBadgeProps): ReactElement {
  return (
    <View style={styles.overlay}>
      <View style={styles.badge}>
        <Icon name={icon} size={16} color="accent" />
        <AppText variant="captionStrong" style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 48,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.raised,
  },
  label: { flexShrink: 1 },
});
