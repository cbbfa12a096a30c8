import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '@/src/api/generated';
import { useCurrentTime } from '@/src/hooks/community/useCurrentTime';
import type { Feed } from '@/src/hooks/community/useFeed';
import { usePostActions } from '@/src/hooks/community/usePostActions';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from '@/src/theme';

import { createRefreshControl } from './createRefreshControl';
import { PagingFooter } from './PagingFooter';
import { PostCard } from './PostCard';

/** `feed.posts` must not be empty. */
export function PostList({ feed }: { feed: Feed }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const { reportPost } = usePostActions();
  const { posts, paging, toggleLike } = feed;

  const listRef = useRef<FlashListRef<FeedPost>>(null);
  const newestPostMs = Date.parse(posts[0].createdAt);
  const previousNewestPostMs = useRef(newestPostMs);

  // Only a refresh or the member's own post adds a newer one, and both should reveal it.
  useEffect(() => {
    const hasNewerPost = newestPostMs > previousNewestPostMs.current;
    previousNewestPostMs.current = newestPostMs;
    if (hasNewerPost) void listRef.current?.scrollToIndex({ index: 0, animated: false });
  }, [newestPostMs]);

  // At the top, the list makes room for the pill. Further down, that would move what is being read.
  const hasPill = feed.newPostCount > 0;
  const [hasRoomForPill, setHasRoomForPill] = useState(false);
  useEffect(() => {
    setHasRoomForPill(hasPill && (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) <= 0);
  }, [hasPill]);

  return (
    <FlashList
      ref={listRef}
      testID="feed"
      data={posts}
      keyExtractor={(post) => post.id}
      getItemType={(post) => (post.toneHz === null ? 'text' : 'tone')}
      renderItem={({ item }) => (
        <PostCard post={item} nowMs={nowMs} onLike={toggleLike} onReport={reportPost} />
      )}
      drawDistance={800}
      onEndReached={paging.loadNextPage}
      onEndReachedThreshold={2}
      refreshControl={createRefreshControl(feed)}
      ListHeaderComponent={
        <View style={{ height: hasRoomForPill ? MIN_TOUCH_SIZE : spacing.xs }} />
      }
      ListFooterComponent={
        <PagingFooter paging={paging} completeMessage={t('community.paging.complete')} />
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING },
});
