import { subscribeToLiveEvents } from '@/src/api/subscribeToLiveEvents';
import { describeContract, expectErrorCode } from '@/testing/community/describeContract';
import { signUp } from '@/testing/community/serverAccounts';

describeContract((backend) => {
  async function createPostAndReader() {
    const [author, reader] = [await signUp(backend), await signUp(backend)];
    return { author, reader, post: await author.api.createPost({ text: 'A post' }) };
  }

  async function createPosts(postCount) {
    const { api } = await signUp(backend);
    const posts = [];
    while (posts.length < postCount) posts.push(await api.createPost({ text: 'One of many' }));
    return { api, posts };
  }

  it('trims a post and returns null for its absent tone', async () => {
    const { api, profile } = await signUp(backend);
    expect(await api.createPost({ text: ' Hello\n' })).toEqual({
      id: expect.any(String),
      authorUid: profile.uid,
      authorName: profile.displayName,
      text: 'Hello',
      toneId: null,
      toneHz: null,
      toneWaveform: null,
      likeCount: 0,
      likedByMe: false,
      reportCount: 0,
      reportedByMe: false,
      status: 'visible',
      createdAt: expect.any(String),
    });
  });

  it.each([
    { toneId: 'solfeggio-528', toneHz: 528, toneWaveform: null },
    { toneId: null, toneHz: 136.1, toneWaveform: 'triangle' },
  ])('keeps the tone %j', async (tone) => {
    const { api } = await signUp(backend);
    expect(await api.createPost({ text: 'Listen', ...tone })).toMatchObject(tone);
  });

  it('measures text in code points', async () => {
    const { api } = await signUp(backend);
    expect((await api.createPost({ text: '🎸'.repeat(1000) })).text).toHaveLength(2000);
    await expectErrorCode(api.createPost({ text: '🎸'.repeat(1001) }), 'validation_failed');
  });

  it('rejects blank text', async () => {
    const { api } = await signUp(backend);
    await expectErrorCode(api.createPost({ text: ' \n' }), 'validation_failed');
  });

  it('returns the first post for a repeated requestId', async () => {
    const { api } = await signUp(backend);
    const post = await api.createPost({ text: 'First', requestId: 'request-1' });
    expect(await api.createPost({ text: 'Edited', requestId: 'request-1' })).toEqual(post);
  });

  it('refuses an eleventh post within an hour, with a retry time', async () => {
    const { api } = await createPosts(10);
    await expect(api.createPost({ text: 'Eleventh' })).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('lists posts newest first, in pages of 20', async () => {
    const batches = [await createPosts(7), await createPosts(7), await createPosts(7)];
    const expectedIds = batches.flatMap(({ posts }) => posts.map(({ id }) => id)).reverse();
    const firstPage = await batches[0].api.listPosts(null);
    const secondPage = await batches[0].api.listPosts(firstPage.nextCursor);
    expect(firstPage.posts).toHaveLength(20);
    expect([...firstPage.posts, secondPage.posts[0]].map(({ id }) => id)).toEqual(expectedIds);
  });

  it('counts a repeated like once, and removes it on unlike', async () => {
    const { reader, post } = await createPostAndReader();
    await reader.api.likePost(post.id);
    expect(await reader.api.likePost(post.id)).toEqual({ likeCount: 1, likedByMe: true });
    expect(await reader.api.unlikePost(post.id)).toEqual({ likeCount: 0, likedByMe: false });
  });

  it('counts a repeated report once', async () => {
    const { reader, post } = await createPostAndReader();
    await reader.api.reportPost(post.id);
    const reportState = await reader.api.reportPost(post.id);
    expect(reportState).toEqual({ postId: post.id, reportCount: 1, status: 'visible' });
  });

  it('refuses a report by the author', async () => {
    const { author, post } = await createPostAndReader();
    await expectErrorCode(author.api.reportPost(post.id), 'cannot_report_own_post');
  });

  it('lets the author delete a post, and no other member', async () => {
    const { author, reader, post } = await createPostAndReader();
    await expectErrorCode(reader.api.deletePost(post.id), 'access_denied');
    await author.api.deletePost(post.id);
    await expectErrorCode(author.api.deletePost(post.id), 'post_not_found');
  });

  it('announces a created and a removed post on the socket', async () => {
    const [author, reader] = [await signUp(backend), await signUp(backend)];
    const events = [];
    let postId;
    let unsubscribe;
    await new Promise((resolve) => {
      unsubscribe = subscribeToLiveEvents(backend.transport, reader.token, {
        async onConnect() {
          postId = (await author.api.createPost({ text: 'Live' })).id;
          await author.api.deletePost(postId);
        },
        onEvent: (event) => events.push(event) === 2 && resolve(),
      });
    });
    unsubscribe();
    expect(events).toEqual([
      { type: 'created', postId },
      { type: 'removed', postId },
    ]);
  });

  it('closes the socket of an unknown token as unauthenticated', async () => {
    const outcome = new Promise((resolve) => {
      subscribeToLiveEvents(backend.transport, 'unknown', {
        onConnect: () => undefined,
        onUnauthenticated: () => resolve('unauthenticated'),
      });
    });
    expect(await outcome).toBe('unauthenticated');
  });
});
