import type { FeedPage, FeedPost, LikeState, ReportState } from '@/src/api/generated';
import { zPostDraft } from '@/src/api/generated/zod.gen';

import { addPost, deletePost, publishEvent } from './fakeDatabase';
import type { FakeAccount } from './fakeDatabase';
import { createFeedPost, createReportState, selectPage } from './fakeResponses';
import {
  consumeQuota,
  parseBody,
  requireMember,
  requirePost,
  requireUnsuspendedMember,
  throwApiError,
} from './fakeRouting';
import type { RouteContext, RouteTable } from './fakeRouting';

const REPORT_COUNT_TO_HIDE = 3;

function setLike(context: RouteContext, { uid }: FakeAccount, likedByMe: boolean): LikeState {
  const { isHidden, likerUids } = requirePost(context);
  if (isHidden) throwApiError('post_not_found');
  if (likedByMe) likerUids.add(uid);
  else likerUids.delete(uid);
  return { likeCount: likerUids.size, likedByMe };
}

export const POST_ROUTES: RouteTable = {
  'GET /posts'(context): FeedPage {
    const viewer = requireMember(context);
    const visiblePosts = context.database.posts.filter(
      ({ isHidden, author }) =>
        !isHidden && !author.isSuspended && !viewer.blockedUids.has(author.uid),
    );
    const { posts, nextCursor } = selectPage(visiblePosts, context.cursor);
    return { posts: posts.map((post) => createFeedPost(post, viewer)), nextCursor };
  },

  'POST /posts'(context): FeedPost {
    const { database } = context;
    const author = requireUnsuspendedMember(context);
    const draft = parseBody(context, zPostDraft);
    const repeatedPost = database.posts.find(
      (post) => post.author === author && draft.requestId && post.requestId === draft.requestId,
    );
    if (repeatedPost) return createFeedPost(repeatedPost, author);
    consumeQuota(database, { key: `posts ${author.email}`, limit: 10, windowSeconds: 3600 });
    return createFeedPost(addPost(database, { ...draft, author }), author);
  },

  'DELETE /posts/{id}'(context) {
    const account = requireMember(context);
    const post = requirePost(context);
    if (post.author !== account && account.role !== 'admin') throwApiError('access_denied');
    deletePost(context.database, post);
  },

  'POST /posts/{id}/like': (context) => setLike(context, requireUnsuspendedMember(context), true),

  'DELETE /posts/{id}/like': (context) => setLike(context, requireMember(context), false),

  'POST /posts/{id}/report'(context): ReportState {
    const reporter = requireUnsuspendedMember(context);
    const post = requirePost(context);
    if (post.author === reporter) throwApiError('cannot_report_own_post');
    if (!post.reporterUids.has(reporter.uid)) {
      post.reporterUids.add(reporter.uid);
      post.reportCount += 1;
    }
    if (post.reportCount >= REPORT_COUNT_TO_HIDE && !post.isHidden) {
      post.isHidden = true;
      publishEvent(context.database, 'removed', post);
    }
    return createReportState(post);
  },
};
