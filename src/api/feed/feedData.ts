import type { InfiniteData } from '@tanstack/react-query';

import type { FeedPage, FeedPost } from '../generated';

export type FeedData = InfiniteData<FeedPage, string | null>;

/** Must be idempotent, because `updateFeed` can apply it twice. */
export type FeedUpdate = (feed: FeedData) => FeedData;

export function createFeedData(page: FeedPage): FeedData {
  return { pages: [page], pageParams: [null] };
}

export function listFeedPosts(feed: FeedData | undefined): FeedPost[] {
  return feed?.pages.flatMap((page) => page.posts) ?? [];
}

function mapPages(feed: FeedData, mapPosts: (posts: FeedPost[]) => FeedPost[]): FeedData {
  return { ...feed, pages: feed.pages.map((page) => ({ ...page, posts: mapPosts(page.posts) })) };
}

export function patchPost(postId: string, changes: Partial<FeedPost>): FeedUpdate {
  return (feed) =>
    mapPages(feed, (posts) =>
      posts.map((post) => (post.id === postId ? { ...post, ...changes } : post)),
    );
}

export function removePosts(isRemoved: (post: FeedPost) => boolean): FeedUpdate {
  return (feed) => mapPages(feed, (posts) => posts.filter((post) => !isRemoved(post)));
}

export function removePost(postId: string): FeedUpdate {
  return removePosts((post) => post.id === postId);
}

export function renameAuthor(authorUid: string, authorName: string): FeedUpdate {
  return (feed) =>
    mapPages(feed, (posts) =>
      posts.map((post) => (post.authorUid === authorUid ? { ...post, authorName } : post)),
    );
}

export function prependPost(newPost: FeedPost): FeedUpdate {
  return (feed) => {
    if (listFeedPosts(feed).some((post) => post.id === newPost.id)) return feed;
    const [firstPage, ...otherPages] = feed.pages;
    const posts = [newPost, ...firstPage.posts];
    return { ...feed, pages: [{ ...firstPage, posts }, ...otherPages] };
  };
}

/** True if `post` is no older than the last of `posts`. */
function isWithinRange(post: FeedPost, posts: FeedPost[]): boolean {
  const oldestPost = posts.at(-1);
  return !oldestPost || Date.parse(post.createdAt) >= Date.parse(oldestPost.createdAt);
}

/**
 * Updates the loaded posts from the server's first page, and removes those that it no longer lists.
 * `knownPosts` were loaded before that page was requested: a post published since then stays.
 */
export function reconcileWithFirstPage(page: FeedPage, knownPosts: FeedPost[]): FeedUpdate {
  const currentPostById = new Map(page.posts.map((post) => [post.id, post]));
  const removedIds = new Set(
    knownPosts
      .filter((post) => page.nextCursor === null || isWithinRange(post, page.posts))
      .filter((post) => !currentPostById.has(post.id))
      .map((post) => post.id),
  );
  return (feed) =>
    mapPages(feed, (posts) =>
      posts
        .filter((post) => !removedIds.has(post.id))
        .map((post) => currentPostById.get(post.id) ?? post),
    );
}

/** Returns the ids in the server's first page that scrolling down from `knownPosts` would not load. */
export function findNewPostIds(page: FeedPage, knownPosts: FeedPost[]): string[] {
  const knownIds = new Set(knownPosts.map((post) => post.id));
  return page.posts
    .filter((post) => !knownIds.has(post.id) && isWithinRange(post, knownPosts))
    .map((post) => post.id);
}

const CACHED_PAGE_COUNT = 3;

/** Joins the first pages into one, whose cursor continues after them. */
export function createCachePage(feed: FeedData): FeedPage {
  const pages = feed.pages.slice(0, CACHED_PAGE_COUNT);
  return {
    posts: pages.flatMap((page) => page.posts),
    nextCursor: pages[pages.length - 1].nextCursor,
  };
}
