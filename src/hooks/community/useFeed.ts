import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createLikeToggler } from '@/src/api/feed/createLikeToggler';
import { createFeedData, listFeedPosts } from '@/src/api/feed/feedData';
import { createFeedQueryOptions, refreshFeed } from '@/src/api/feed/feedQuery';
import type { FeedPost } from '@/src/api/generated';
import { showApiError } from '@/src/store/community/accountThunks';
import { cacheFeed } from '@/src/store/community/cacheFeed';
import { selectFeedCache } from '@/src/store/community/feedCacheSlice';

import { useServices } from '../useServices';
import { useAppStore } from '../useStore';

import { getPaging } from './getPaging';
import type { Paging } from './getPaging';
import { useApi } from './useApi';
import { useLiveFeed } from './useLiveFeed';
import { useRefreshing } from './useRefreshing';
import type { Refreshing } from './useRefreshing';

export interface Feed extends Refreshing {
  posts: FeedPost[];
  isFetching: boolean;
  /** The failure of the last request for the first page. */
  error: Error | null;
  paging: Paging;
  newPostCount: number;
  toggleLike: (post: FeedPost) => void;
}

export function useFeed(): Feed {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const { announcedIds, dismissIds } = useLiveFeed();
  const [toggleLike] = useState(() => createLikeToggler(queryClient, api));

  const query = useInfiniteQuery({
    ...createFeedQueryOptions(api),
    initialData() {
      const cache = selectFeedCache(store.getState());
      return cache.posts.length > 0 ? createFeedData(cache) : undefined;
    },
  });
  const { data } = query;

  useEffect(() => {
    if (data !== undefined) store.dispatch(cacheFeed(data));
  }, [data, store]);

  const refreshing = useRefreshing(async () => {
    await refreshFeed(queryClient, api);
    dismissIds(announcedIds);
  });

  const posts = listFeedPosts(data);
  const loadedIds = new Set(posts.map((post) => post.id));
  return {
    ...refreshing,
    posts,
    isFetching: query.isFetching,
    error: query.isFetchNextPageError ? null : query.error,
    paging: getPaging(query),
    newPostCount: announcedIds.filter((id) => !loadedIds.has(id)).length,
    toggleLike(post) {
      haptics.playPattern('light');
      toggleLike(post).catch((error) => store.dispatch(showApiError(error)));
    },
  };
}
