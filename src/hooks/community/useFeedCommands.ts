import { useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/src/api/ApiError';
import { removePost, removePosts } from '@/src/api/feed/feedData';
import { refreshFeed, updateFeed } from '@/src/api/feed/feedQuery';

import { useApi } from './useApi';

/** What other screens' actions do to the loaded feed. */
export interface FeedCommands {
  /** For a change that brings posts back. The feed itself shows a failure. */
  reloadFeed: () => void;
  removeAuthor: (authorUid: string) => void;
  /** Awaits `request` and removes the post. One that is already gone counts as deleted. */
  applyDeletion: (postId: string, request: Promise<void>) => Promise<void>;
}

export function useFeedCommands(): FeedCommands {
  const api = useApi();
  const queryClient = useQueryClient();
  return {
    reloadFeed: () => void refreshFeed(queryClient, api).catch(() => undefined),
    removeAuthor(authorUid) {
      updateFeed(
        queryClient,
        removePosts((post) => post.authorUid === authorUid),
      );
    },
    async applyDeletion(postId, request) {
      await request.catch((error) => {
        if (!hasErrorCode(error, 'post_not_found')) throw error;
      });
      updateFeed(queryClient, removePost(postId));
    },
  };
}
