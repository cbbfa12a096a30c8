import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportedPost } from '@/src/api/generated';
import type { Moderation } from '@/src/hooks/community/useModeration';
import { MIN_TOUCH_SIZE, palette, SCREEN_PADDING, spacing } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { PostHeader } from '../community/PostHeader';
import { PostText } from '../community/PostText';
import { TonePlayer } from '../community/TonePlayer';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  color: PaletteColor;
  isDisabled: boolean;
  onPress: () => void;
}

function ActionButton({
  icon,
  label,
  color,
  isDisabled,
  onPress,
}: ActionButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="captionStrong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ReportedPostCardProps {
  post: ReportedPost;
  nowMs: number;
  moderation: Moderation;
}

export function ReportedPostCard({ post, nowMs, moderation }: ReportedPostCardProps): ReactElement {
  const { t } = useTranslation();
  const isHidden = post.status === 'hidden';
  const statusTexts = [
    t('admin.reportCount', { count: post.reportCount }),
    t(isHidden ? 'admin.hidden' : 'admin.visible'),
    ...(post.isAuthorSuspended ? [t('admin.authorSuspended')] : []),
  ];

  return (
    <Card testID="reported-post" style={styles.card}>
      <PostHeader post={post} nowMs={nowMs} />
      <PostText post={post} />
      <TonePlayer tone={post} />
      <View style={styles.status}>
        <Icon name={isHidden ? 'eye-off-outline' : 'flag'} size={16} color="warning" />
        <AppText variant="captionStrong" color="warning" style={styles.statusText}>
          {statusTexts.join(' · ')}
        </AppText>
      </View>
      <View style={styles.actions}>
        <ActionButton
          icon="check"
          label={t('admin.restore.action')}
          color="text"
          isDisabled={moderation.isPending}
          onPress={() => moderation.restorePost(post)}
        />
        <ActionButton
          icon="account-lock-outline"
          label={t('admin.suspend.action')}
          color="text"
          isDisabled={moderation.isPending || post.isAuthorSuspended}
          onPress={() => moderation.suspendAuthor(post)}
        />
        <ActionButton
          icon="trash-can-outline"
          label={t('admin.remove.action')}
          color="error"
          isDisabled={moderation.isPending}
          onPress={() => moderation.removePost(post)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginTop: spacing.md,
    marginHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: 0,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: palette.raised,
  },
  action: {
    flexGrow: 1,
    minWidth: '33%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
});
