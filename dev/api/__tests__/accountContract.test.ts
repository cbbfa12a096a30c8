import { createTokenClient } from '@/src/api/createTokenClient';
import { describeContract, expectErrorCode } from '@/testing/community/describeContract';
import { createEmail, signUp } from '@/testing/community/serverAccounts';

describeContract((backend) => {
  const getAnonymousApi = () => createTokenClient(backend.transport, null);

  async function requestCode() {
    const email = createEmail();
    const receipt = await getAnonymousApi().requestSignInCode({ email, language: 'sw' });
    return { email, code: backend.readCode(email), receipt };
  }

  it('reports its health', async () => {
    expect(await getAnonymousApi().getHealth()).toEqual({ status: 'ok' });
  });

  it('states how long a code lasts and when it can be resent', async () => {
    const { receipt } = await requestCode();
    expect(receipt).toEqual({ resendAfterSeconds: expect.any(Number), expiresInSeconds: 600 });
  });

  it('creates a member at the first sign-in, ignoring the case of the address', async () => {
    const { email, code } = await requestCode();
    const result = await getAnonymousApi().verifySignInCode({ email: email.toUpperCase(), code });
    expect(result).toMatchObject({
      isNewAccount: true,
      profile: { email, role: 'member', isSuspended: false },
    });
  });

  it('accepts a code only once', async () => {
    const { email, code } = await requestCode();
    await getAnonymousApi().verifySignInCode({ email, code });
    await expectErrorCode(getAnonymousApi().verifySignInCode({ email, code }), 'invalid_code');
  });

  it('refuses an immediate resend with a retry time', async () => {
    const { email } = await requestCode();
    await expect(getAnonymousApi().requestSignInCode({ email })).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('rejects a malformed address', async () => {
    const request = getAnonymousApi().requestSignInCode({ email: 'name@example' });
    await expectErrorCode(request, 'validation_failed');
  });

  it('requires a token for the feed', async () => {
    await expectErrorCode(getAnonymousApi().listPosts(null), 'unauthenticated');
  });

  it('revokes the token at sign-out', async () => {
    const { api } = await signUp(backend);
    await api.signOut();
    await expectErrorCode(api.getAccount(), 'unauthenticated');
  });

  it('shows a new display name, trimmed, on earlier posts', async () => {
    const { api } = await signUp(backend);
    await api.createPost({ text: 'Before the change' });
    await api.updateAccount({ displayName: '  Low   B ' });
    expect((await api.listPosts(null)).posts[0].authorName).toBe('Low B');
  });

  it('rejects a display name of 41 code points', async () => {
    const { api } = await signUp(backend);
    await expectErrorCode(api.updateAccount({ displayName: 'a'.repeat(41) }), 'validation_failed');
  });

  it('deletes the posts and the token of a deleted account', async () => {
    const [author, reader] = [await signUp(backend), await signUp(backend)];
    const post = await author.api.createPost({ text: 'Soon gone' });
    await author.api.deleteAccount();
    await expectErrorCode(author.api.getAccount(), 'unauthenticated');
    await expectErrorCode(reader.api.likePost(post.id), 'post_not_found');
  });

  it('hides a blocked author until they are unblocked', async () => {
    const [author, { api }] = [await signUp(backend), await signUp(backend)];
    const { uid, displayName } = author.profile;
    const post = await author.api.createPost({ text: 'Blocked' });
    await api.blockMember(uid);
    expect(await api.listBlockedMembers()).toEqual({ members: [{ uid, displayName }] });
    expect((await api.listPosts(null)).posts).not.toContainEqual(post);
    await api.unblockMember(uid);
    expect((await api.listPosts(null)).posts).toContainEqual(post);
  });

  it('refuses to block oneself', async () => {
    const { api, profile } = await signUp(backend);
    await expectErrorCode(api.blockMember(profile.uid), 'cannot_block_self');
  });
});
