import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface NewPostsPillProps {
  count: number;
  isBusy: boolean;
  onPress: () => void;
}

/** Floats over the top of the feed. */
export function NewPostsPill({ count, isBusy, onPress }: NewPostsPillProps): ReactElement {
  const { t } = useTranslation();
  const label = t('community.newPosts', { count });
  useAnnouncement(label);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        {isBusy ? (
          <ActivityIndicator size="small" color={palette.onAccent} />
        ) : (
          <Icon name="arrow-up" size={16} color="onAccent" />
        )}
        <AppText variant="captionStrong" color="onAccent">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, alignSelf: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
    boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 16, color: palette.scrim }],
  },
});
