import { createTokenClient } from '@/src/api/createTokenClient';
import { describeContract, expectErrorCode } from '@/testing/community/describeContract';
import { signUp } from '@/testing/community/serverAccounts';

describeContract((backend) => {
  let admin;

  beforeAll(async () => {
    admin = await signUp(backend, 'admin');
  });

  async function createReportedPost(reportCount) {
    const author = await signUp(backend);
    const post = await author.api.createPost({ text: 'Reported' });
    for (let index = 0; index < reportCount; index += 1) {
      await (await signUp(backend)).api.reportPost(post.id);
    }
    return { author, post };
  }

  const listIds = ({ posts }) => posts.map(({ id }) => id);

  it.each(['getKpis', 'listReportedPosts', 'listSuspendedMembers'])(
    'denies %s to a member',
    async (operation) => {
      const { api } = await signUp(backend);
      await expectErrorCode(api[operation](null), 'access_denied');
    },
  );

  it('denies moderation to a member, even of their own post', async () => {
    const { author, post } = await createReportedPost(0);
    await expectErrorCode(author.api.removePost(post.id), 'access_denied');
    await expectErrorCode(author.api.restorePost(post.id), 'access_denied');
    await expectErrorCode(author.api.suspendMember(author.profile.uid), 'access_denied');
  });

  it('hides a post at three reports, and queues it before newer visible ones', async () => {
    const hidden = await createReportedPost(3);
    const visible = await createReportedPost(2);
    expect(listIds(await admin.api.listPosts(null))).not.toContain(hidden.post.id);
    expect((await admin.api.listReportedPosts(null)).posts.slice(0, 2)).toMatchObject([
      { id: hidden.post.id, reportCount: 3, status: 'hidden' },
      { id: visible.post.id, reportCount: 2, status: 'visible' },
    ]);
  });

  it('returns a restored post to the feed without its reports', async () => {
    const { post } = await createReportedPost(3);
    await admin.api.restorePost(post.id);
    expect((await admin.api.listPosts(null)).posts).toContainEqual(post);
    expect(listIds(await admin.api.listReportedPosts(null))).not.toContain(post.id);
  });

  it('takes a removed post out of the queue', async () => {
    const { post } = await createReportedPost(1);
    await admin.api.removePost(post.id);
    expect(listIds(await admin.api.listReportedPosts(null))).not.toContain(post.id);
  });

  it('lets a suspended member only read, until the suspension ends', async () => {
    const { author, post } = await createReportedPost(0);
    const { uid, displayName } = author.profile;
    await admin.api.suspendMember(uid);
    expect(await admin.api.listSuspendedMembers()).toEqual({ members: [{ uid, displayName }] });
    expect(listIds(await author.api.listPosts(null))).not.toContain(post.id);
    await expectErrorCode(author.api.createPost({ text: 'Again' }), 'account_suspended');
    await admin.api.unsuspendMember(uid);
    expect(listIds(await author.api.listPosts(null))).toContain(post.id);
  });

  it('refuses to suspend an admin', async () => {
    await expectErrorCode(admin.api.suspendMember(admin.profile.uid), 'cannot_suspend_admin');
  });

  it('counts an anonymous open event on the last of 30 days', async () => {
    await createTokenClient(backend.transport, null).recordUsage({ event: 'open' });
    const { dailyActiveUsers, usageTotals } = await admin.api.getKpis();
    expect(dailyActiveUsers.map(({ count }) => count)).toEqual([...Array(29).fill(0), 1]);
    expect(usageTotals).toEqual([{ event: 'open', toneId: null, count: 1 }]);
  });

  it('ranks the tones of posts', async () => {
    for (const toneId of ['mood-432', 'mood-432', 'chakra-root']) {
      await admin.api.createPost({ text: 'Listen', toneId });
    }
    expect((await admin.api.getKpis()).mostSharedTones).toEqual([
      { toneId: 'mood-432', count: 2 },
      { toneId: 'chakra-root', count: 1 },
    ]);
  });
});
