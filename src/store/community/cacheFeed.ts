import { shallowEqual } from 'react-redux';

import { createCachePage } from '@/src/api/feed/feedData';
import type { FeedData } from '@/src/api/feed/feedData';

import type { AppThunk } from '../types';

import { selectProfile } from './accountSlice';
import { selectFeedCache, updateFeedCache } from './feedCacheSlice';

/** Stores the newest posts of `feed`, if they have changed and the member is still signed in. */
export function cacheFeed(feed: FeedData): AppThunk {
  return (dispatch, getState) => {
    const page = createCachePage(feed);
    const { posts, nextCursor } = selectFeedCache(getState());
    const isUnchanged = shallowEqual(page.posts, posts) && page.nextCursor === nextCursor;
    if (!isUnchanged && selectProfile(getState()) !== null) dispatch(updateFeedCache(page));
  };
}
