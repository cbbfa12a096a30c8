import { InfiniteQueryObserver } from '@tanstack/react-query';

import { deletePost } from '@/dev/api/fakeDatabase';
import { SERVER_UNAVAILABLE } from '@/dev/api/simulateNetwork';
import { createSignedInServices, listRequests } from '@/testing/community/fakeMembers';

import { createTokenClient } from '../createTokenClient';
import { createLikeToggler } from '../feed/createLikeToggler';
import { prependPost, removePost } from '../feed/feedData';
import {
  createFeedQueryOptions,
  getLoadedPosts,
  refreshFeed,
  synchronizeFeed,
  updateFeed,
} from '../feed/feedQuery';
import { createQueryClient } from '../queryClient';

/** Loads two of the three pages of a feed of 50 posts. */
async function loadFeed() {
  const { services, publishPost } = createSignedInServices();
  for (let age = 50; age > 0; age -= 1) {
    publishPost(`Post ${age}`, { createdAt: new Date(Date.now() - 1000 * age).toISOString() });
  }
  const api = createTokenClient(services.apiTransport, services.tokenStorage.token);
  const queryClient = createQueryClient();
  const observer = new InfiniteQueryObserver(queryClient, createFeedQueryOptions(api));
  await observer.refetch();
  await observer.fetchNextPage();
  services.apiTransport.sendRequest.mockClear();
  const getPosts = () => getLoadedPosts(queryClient);
  const toggleLike = createLikeToggler(queryClient, api);
  return { services, publishPost, api, queryClient, observer, getPosts, toggleLike };
}

beforeEach(() => jest.useFakeTimers());

describe('updates', () => {
  it('refreshes with one request, however many pages are loaded', async () => {
    const { services, api, queryClient, getPosts } = await loadFeed();
    await refreshFeed(queryClient, api);
    expect(listRequests(services)).toEqual(['GET /posts']);
    expect(getPosts()).toHaveLength(20);
  });

  it('keeps every loaded post when a refresh fails', async () => {
    const { services, api, queryClient, getPosts } = await loadFeed();
    services.network.setConnected(false);
    await expect(refreshFeed(queryClient, api)).rejects.toMatchObject({ code: 'network_error' });
    expect(getPosts()).toHaveLength(40);
  });

  it('keeps a removal that happens while the next page loads', async () => {
    const { services, queryClient, observer, getPosts } = await loadFeed();
    services.network.condition = { responseDelayMs: 1000 };
    void observer.fetchNextPage();
    updateFeed(queryClient, removePost(getPosts()[0].id));
    await jest.advanceTimersByTimeAsync(1000);
    expect(getPosts()).toHaveLength(49);
  });
});

describe('synchronizeFeed', () => {
  it('returns the ids of missed posts without inserting them', async () => {
    const { publishPost, api, queryClient, getPosts } = await loadFeed();
    const post = publishPost('Missed');
    expect(await synchronizeFeed(queryClient, api)).toEqual([post.id]);
    expect(getPosts()).toHaveLength(40);
  });

  it('drops a post whose removal was missed', async () => {
    const { services, api, queryClient, getPosts } = await loadFeed();
    deletePost(services.apiDatabase, services.apiDatabase.posts[0]);
    await synchronizeFeed(queryClient, api);
    expect(getPosts()[0].text).toBe('Post 2');
  });

  it('does not count an older post that has moved into the first page', async () => {
    const { services, api, queryClient } = await loadFeed();
    await refreshFeed(queryClient, api);
    deletePost(services.apiDatabase, services.apiDatabase.posts[0]);
    expect(await synchronizeFeed(queryClient, api)).toEqual([]);
  });

  it('keeps a post that the member publishes meanwhile', async () => {
    const { services, api, queryClient, getPosts } = await loadFeed();
    services.network.condition = { responseDelayMs: 1000 };
    void synchronizeFeed(queryClient, api);
    await jest.advanceTimersByTimeAsync(500);
    services.network.condition = {};
    updateFeed(queryClient, prependPost(await api.createPost({ text: 'Mine' })));
    await jest.advanceTimersByTimeAsync(500);
    expect(getPosts()[0].text).toBe('Mine');
  });
});

describe('likes', () => {
  it('shows a like before the server answers', async () => {
    const { getPosts, toggleLike } = await loadFeed();
    const request = toggleLike(getPosts()[0]);
    expect(getPosts()[0]).toMatchObject({ likedByMe: true, likeCount: 1 });
    await request;
  });

  it("adopts the server's count", async () => {
    const { services, getPosts, toggleLike } = await loadFeed();
    services.apiDatabase.posts[0].likerUids.add('another member');
    await toggleLike(getPosts()[0]);
    expect(getPosts()[0].likeCount).toBe(2);
  });

  it.each([1, 2, 3])('rolls back %d refused toggles', async (toggleCount) => {
    const { services, getPosts, toggleLike } = await loadFeed();
    services.network.condition = { refusal: SERVER_UNAVAILABLE };
    await Promise.allSettled(Array.from({ length: toggleCount }, () => toggleLike(getPosts()[0])));
    expect(getPosts()[0]).toMatchObject({ likedByMe: false, likeCount: 0 });
  });

  it('sends an unlike only after the response to the like', async () => {
    const { services, getPosts, toggleLike } = await loadFeed();
    services.network.condition = { responseDelayMs: 1000 };
    void toggleLike(getPosts()[0]);
    void toggleLike(getPosts()[0]);
    await jest.advanceTimersByTimeAsync(999);
    expect(listRequests(services)).toEqual([`POST /posts/${getPosts()[0].id}/like`]);
  });

  it('removes a post that the server no longer has', async () => {
    const { services, getPosts, toggleLike } = await loadFeed();
    deletePost(services.apiDatabase, services.apiDatabase.posts[0]);
    await expect(toggleLike(getPosts()[0])).rejects.toMatchObject({ code: 'post_not_found' });
    expect(getPosts()[0].text).toBe('Post 2');
  });
});
