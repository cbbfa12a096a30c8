import type { FeedPost, MemberList, ReportState, UserProfile } from '@/src/api/generated';

import type { FakeAccount, FakePost } from './fakeDatabase';

const PAGE_SIZE = 20;

export function createProfile({ blockedUids: _blockedUids, ...profile }: FakeAccount): UserProfile {
  return profile;
}

export function createMemberList(accounts: FakeAccount[]): MemberList {
  const members = accounts.map(({ uid, displayName }) => ({ uid, displayName }));
  return { members: members.sort((a, b) => a.displayName.localeCompare(b.displayName)) };
}

export function createReportState({ id, reportCount, isHidden }: FakePost): ReportState {
  return { postId: id, reportCount, status: isHidden ? 'hidden' : 'visible' };
}

export function createFeedPost(post: FakePost, viewer: FakeAccount): FeedPost {
  return {
    id: post.id,
    authorUid: post.author.uid,
    authorName: post.author.displayName,
    text: post.text,
    toneId: post.toneId,
    toneHz: post.toneHz,
    toneWaveform: post.toneWaveform,
    likeCount: post.likerUids.size,
    likedByMe: post.likerUids.has(viewer.uid),
    reportCount: post.reportCount,
    reportedByMe: post.reporterUids.has(viewer.uid),
    status: createReportState(post).status,
    createdAt: post.createdAt,
  };
}

function getSortKey({ isHidden, id }: FakePost): string {
  return `${Number(isHidden)}:${id}`;
}

/** Returns the page after `cursor`: hidden posts first, then newest first. */
export function selectPage(
  posts: FakePost[],
  cursor: string | null,
): { posts: FakePost[]; nextCursor: string | null } {
  const remainingPosts = posts
    .filter((post) => cursor === null || getSortKey(post) < cursor)
    .sort((a, b) => Number(b.isHidden) - Number(a.isHidden));
  const hasNextPage = remainingPosts.length > PAGE_SIZE;
  return {
    posts: remainingPosts.slice(0, PAGE_SIZE),
    nextCursor: hasNextPage ? getSortKey(remainingPosts[PAGE_SIZE - 1]) : null,
  };
}
