import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorTranslator } from '@/src/hooks/community/useErrorTranslator';
import { useFeed } from '@/src/hooks/community/useFeed';
import type { Feed } from '@/src/hooks/community/useFeed';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';
import { selectIsOffline } from '@/src/store/community/connectionSlice';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { Notice } from '../ui/Notice';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusView } from '../ui/StatusView';

import { NewPostsPill } from './NewPostsPill';
import { OfflineNotice } from './OfflineNotice';
import { PagingFooter } from './PagingFooter';
import { PostList } from './PostList';
import { RequestFailure } from './RequestFailure';

/** The most pressing reason why the posts may be stale or the member cannot post. */
function FeedBanner({ feed }: { feed: Feed }): ReactElement | null {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const isOffline = useAppSelector(selectIsOffline);
  const isSuspended = useAppSelector((state) => selectProfile(state)?.isSuspended);

  function renderNotice(): ReactElement | null {
    // Without posts, the failure fills the screen.
    if (feed.error !== null && feed.posts.length === 0) return null;
    if (isOffline) return <OfflineNotice message={t('community.offline.banner')} />;
    if (feed.error !== null && !feed.isFetching) {
      const action = { label: t('common.retry'), onPress: feed.refresh };
      return <Notice kind="error" message={translateError(feed.error)} action={action} />;
    }
    return isSuspended ? <Notice kind="warning" message={t('api.accountSuspended')} /> : null;
  }

  const notice = renderNotice();
  return notice && <View style={styles.banner}>{notice}</View>;
}

function FeedContent({ feed }: { feed: Feed }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  if (feed.posts.length > 0) return <PostList feed={feed} />;
  if (feed.isFetching) return <SkeletonRows />;
  if (feed.error !== null) return <RequestFailure error={feed.error} onRetry={feed.refresh} />;
  // Every loaded post has been removed, and older ones remain.
  if (feed.paging.status !== 'complete') return <PagingFooter paging={feed.paging} />;
  return (
    <StatusView
      icon="forum-outline"
      title={t('community.empty.title')}
      message={t('community.empty.message')}
      action={{ label: t('community.empty.action'), onPress: () => router.navigate('/compose') }}
    />
  );
}

export function FeedView(): ReactElement {
  const feed = useFeed();
  return (
    <>
      <FeedBanner feed={feed} />
      <View style={styles.content}>
        <FeedContent feed={feed} />
        {feed.newPostCount > 0 && (
          <NewPostsPill
            count={feed.newPostCount}
            isBusy={feed.isRefreshing}
            onPress={feed.refresh}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
  content: { flex: 1 },
});
