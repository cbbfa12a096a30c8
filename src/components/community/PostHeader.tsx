import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '@/src/api/generated';
import { useFormatters } from '@/src/hooks/useFormatters';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

import { Avatar } from './Avatar';

interface PostHeaderProps {
  post: FeedPost;
  nowMs: number;
  children?: ReactNode;
}

export function PostHeader({ post, nowMs, children }: PostHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatAge(): string {
    const minutes = Math.floor((nowMs - Date.parse(post.createdAt)) / 60_000);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (minutes < 1) return t('community.age.now');
    if (hours < 1) return t('community.age.minutes', { minutes });
    if (days < 1) return t('community.age.hours', { hours });
    return days < 7 ? t('community.age.days', { days }) : formatDate(post.createdAt);
  }

  return (
    <View style={styles.header}>
      <Avatar name={post.authorName} />
      <View style={styles.byline}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {post.authorName}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatAge()}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
});
