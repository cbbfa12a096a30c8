import type { FeedPage } from '@/src/api/generated';
import { zFeedPage } from '@/src/api/generated/zod.gen';

import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';

export const EMPTY_FEED_CACHE: FeedPage = { posts: [], nextCursor: null };

/** The newest posts, which the feed shows after a restart until the server answers. */
export const feedCacheSlice = createSingleRecordSlice<'feedCache', FeedPage>({
  name: 'feedCache',
  schema: zFeedPage,
  defaults: EMPTY_FEED_CACHE,
});

export const { update: updateFeedCache, selectValue: selectFeedCache } = feedCacheSlice;
