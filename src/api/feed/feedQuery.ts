import type { QueryClient, UseInfiniteQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../createApiClient';
import type { FeedPage, FeedPost } from '../generated';
import { QUERY_KEYS } from '../queryClient';

import { findNewPostIds, listFeedPosts, reconcileWithFirstPage } from './feedData';
import type { FeedData, FeedUpdate } from './feedData';

type FeedQueryOptions = Pick<
  UseInfiniteQueryOptions<FeedPage, Error, FeedData, typeof QUERY_KEYS.feed, string | null>,
  'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam'
>;

export function createFeedQueryOptions(api: ApiClient): FeedQueryOptions {
  return {
    queryKey: QUERY_KEYS.feed,
    queryFn: ({ pageParam }) => api.listPosts(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function getLoadedPosts(queryClient: QueryClient): FeedPost[] {
  return listFeedPosts(queryClient.getQueryData<FeedData>(QUERY_KEYS.feed));
}

/** Settles when the feed's current fetch has ended, with either outcome. Undefined if it is idle. */
function getPendingFetch(queryClient: QueryClient): Promise<unknown> | undefined {
  const query = queryClient.getQueryCache().find({ queryKey: QUERY_KEYS.feed });
  return query?.promise?.catch(() => undefined);
}

export function updateFeed(queryClient: QueryClient, update: FeedUpdate): void {
  function applyUpdate(): void {
    queryClient.setQueryData<FeedData>(QUERY_KEYS.feed, (feed) => feed && update(feed));
  }
  applyUpdate();
  // A fetch in progress overwrites the feed with pages from before this update.
  void getPendingFetch(queryClient)?.then(applyUpdate);
}

/** Replaces the feed with its first page. A plain refetch would request every loaded page. */
export async function refreshFeed(queryClient: QueryClient, api: ApiClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: QUERY_KEYS.feed });
  await queryClient.infiniteQuery({ ...createFeedQueryOptions(api), pages: 1, staleTime: 0 });
}

/**
 * Catches up on the events that were missed without a socket, and resolves the ids of new posts.
 * The reader keeps their position, unless the last attempt to load the first page has failed.
 */
export async function synchronizeFeed(queryClient: QueryClient, api: ApiClient): Promise<string[]> {
  await getPendingFetch(queryClient);
  const state = queryClient.getQueryState<FeedData>(QUERY_KEYS.feed);
  if (state?.status === 'error' && (state.data?.pages.length ?? 0) <= 1) {
    await refreshFeed(queryClient, api);
    return [];
  }
  const knownPosts = getLoadedPosts(queryClient);
  const page = await api.listPosts(null);
  updateFeed(queryClient, reconcileWithFirstPage(page, knownPosts));
  return findNewPostIds(page, knownPosts);
}
