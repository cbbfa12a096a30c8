import type { QueryClient } from '@tanstack/react-query';

import { createTaskQueue } from '@/src/services/createTaskQueue';
import type { TaskQueue } from '@/src/services/createTaskQueue';

import { hasErrorCode } from '../ApiError';
import type { ApiClient } from '../createApiClient';
import type { FeedPost, LikeState } from '../generated';

import { patchPost, removePost } from './feedData';
import { updateFeed } from './feedQuery';

/** Shows the change at once. Rejects, after a rollback, if the server does not accept it. */
export type LikeToggler = (post: FeedPost) => Promise<void>;

interface PendingLikes {
  /** The last state that the server has reported. */
  confirmedState: LikeState;
  requestCount: number;
  /** Keeps a quick like and unlike from reaching the server in the opposite order. */
  enqueueRequest: TaskQueue;
}

export function createLikeToggler(queryClient: QueryClient, api: ApiClient): LikeToggler {
  const pendingByPostId = new Map<string, PendingLikes>();

  return async ({ id, likeCount, likedByMe }) => {
    const pending = pendingByPostId.get(id) ?? {
      confirmedState: { likeCount, likedByMe },
      requestCount: 0,
      enqueueRequest: createTaskQueue(),
    };
    pendingByPostId.set(id, pending);
    pending.requestCount += 1;
    const optimisticState = { likedByMe: !likedByMe, likeCount: likeCount + (likedByMe ? -1 : 1) };
    updateFeed(queryClient, patchPost(id, optimisticState));

    try {
      pending.confirmedState = await pending.enqueueRequest(() =>
        likedByMe ? api.unlikePost(id) : api.likePost(id),
      );
    } catch (error) {
      if (hasErrorCode(error, 'post_not_found')) updateFeed(queryClient, removePost(id));
      throw error;
    } finally {
      pending.requestCount -= 1;
      if (pending.requestCount === 0) {
        pendingByPostId.delete(id);
        updateFeed(queryClient, patchPost(id, pending.confirmedState));
      }
    }
  };
}
