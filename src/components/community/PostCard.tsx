import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '@/src/api/generated';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

import { PostHeader } from './PostHeader';
import { PostText } from './PostText';
import { TonePlayer } from './TonePlayer';

interface PostCardProps {
  post: FeedPost;
  nowMs: number;
  onLike: (post: FeedPost) => void;
  onReport: (post: FeedPost) => void;
}

export function PostCard({ post, nowMs, onLike, onReport }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormatters();
  const isOwnPost = useAppSelector((state) => selectProfile(state)?.uid === post.authorUid);
  const { likedByMe, reportedByMe } = post;
  const likeCountText = formatNumber(post.likeCount);

  return (
    <Card testID="post" style={styles.card}>
      <PostHeader post={post} nowMs={nowMs}>
        <IconButton
          icon="dots-horizontal"
          label={t('community.postOptions')}
          color="secondary"
          style={styles.edgeButton}
          onPress={() => router.navigate({ pathname: '/post-actions', params: { id: post.id } })}
        />
      </PostHeader>
      <PostText post={post} />
      <TonePlayer tone={post} />
      <View style={styles.footer}>
        <Touchable
          aria-label={`${t(likedByMe ? 'community.unlike' : 'community.like')} (${likeCountText})`}
          onPress={() => onLike(post)}
          style={styles.likeButton}
        >
          <Icon
            name={likedByMe ? 'heart' : 'heart-outline'}
            color={likedByMe ? 'accent' : 'secondary'}
          />
          <AppText color="secondary">{likeCountText}</AppText>
        </Touchable>
        {reportedByMe && (
          <View style={styles.reportedLabel}>
            <AppText variant="caption" color="secondary">
              {t('community.report.label')}
            </AppText>
            <Icon name="flag" color="warning" />
          </View>
        )}
        {!isOwnPost && !reportedByMe && (
          <IconButton
            icon="flag-outline"
            label={t('community.report.action')}
            color="secondary"
            style={styles.edgeButton}
            onPress={() => onReport(post)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm, paddingTop: spacing.sm, paddingBottom: 0 },
  /** Aligns the icon, rather than its touch target, with the card's content. */
  edgeButton: { marginRight: -spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
  },
  likeButton: {
    minWidth: 1.5 * MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  reportedLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
