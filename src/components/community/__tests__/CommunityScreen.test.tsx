import { act, fireEvent, screen } from '@testing-library/react-native';

import { deletePost, revokeToken } from '@/dev/api/fakeDatabase';
import { SERVER_UNAVAILABLE } from '@/dev/api/simulateNetwork';
import { ApiError } from '@/src/api/ApiError';
import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { createSignedInServices, listRequests } from '@/testing/community/fakeMembers';
import { pressButton, settleRequests } from '@/testing/community/userActions';
import { advanceTime, dispatchAction, renderApp } from '@/testing/renderApp';

const OFFLINE_BANNER = /You’re offline\. These are saved posts/;

async function renderFeed(services) {
  const app = await renderApp('/community', services);
  await settleRequests();
  return app;
}

/** Renders a feed whose one post, "A post", is by another member. */
async function renderWithPost({ postFields = {}, ...accountFields } = {}) {
  const context = createSignedInServices(accountFields);
  const post = context.publishPost('A post', postFields);
  return { ...context, post, ...(await renderFeed(context.services)) };
}

async function changeServer(change) {
  act(() => void change());
  await settleRequests();
}

async function pullToRefresh() {
  await changeServer(screen.getByTestId('feed').props.refreshControl.props.onRefresh);
}

describe('states', () => {
  it('prompts a signed-out user to sign in, without a request', async () => {
    const { services } = await renderFeed();
    expect(screen.getByText('Join the community')).toBeOnTheScreen();
    expect(listRequests(services)).toEqual([]);
    expect(services.apiTransport.openSocket).not.toHaveBeenCalled();
  });

  it('shows skeleton rows, then the empty state', async () => {
    const { services } = createSignedInServices();
    services.network.condition = { responseDelayMs: 1000 };
    await renderFeed(services);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('No posts yet')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    const { services, publishPost } = createSignedInServices();
    publishPost('A post');
    services.network.condition = { refusal: SERVER_UNAVAILABLE };
    await renderFeed(services);
    services.network.condition = {};
    await pressButton('Retry');
    expect(screen.getByText('A post')).toBeOnTheScreen();
  });

  it('shows "access denied" on 403', async () => {
    const { services } = createSignedInServices();
    services.network.condition = { refusal: new ApiError('access_denied', '') };
    await renderFeed(services);
    expect(screen.getByText('Access denied')).toBeOnTheScreen();
  });

  it('shows the sign-in prompt on 401', async () => {
    const { services } = await renderWithPost();
    services.apiDatabase.accountByToken.clear();
    await pullToRefresh();
    expect(screen.getByText('Join the community')).toBeOnTheScreen();
  });

  it('shows cached posts under the banner after an offline restart', async () => {
    const { services } = await renderWithPost();
    screen.unmount();
    services.network.condition = { isOffline: true };
    await renderFeed(services);
    expect(screen.getByText('A post')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('shows the banner after a timeout, until the server answers again', async () => {
    const { services } = await renderWithPost();
    services.network.condition = { responseDelayMs: 60_000 };
    await pullToRefresh();
    await advanceTime(10_000);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    services.network.condition = {};
    await advanceTime(5100);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('tells a suspended member why they cannot post', async () => {
    await renderWithPost({ isSuspended: true });
    expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
  });
});

describe('live events', () => {
  it('holds new posts behind the pill until it is pressed', async () => {
    const { publishPost } = await renderWithPost();
    await changeServer(() => ['Second', 'Third'].map((text) => publishPost(text)));
    expect(screen.queryByText('Third')).toBeNull();
    await pressButton('2 new posts');
    expect(screen.getByText('Third')).toBeOnTheScreen();
    expect(screen.queryByText(/new post/)).toBeNull();
  });

  it('drops a removed post', async () => {
    const { services, post } = await renderWithPost();
    await changeServer(() => deletePost(services.apiDatabase, post));
    expect(screen.queryByText('A post')).toBeNull();
  });

  it('closes the socket in the background, and catches up on return', async () => {
    const { store, services, publishPost } = await renderWithPost();
    await dispatchAction(store, foregroundChanged(false));
    expect(services.apiDatabase.subscribers.size).toBe(0);
    publishPost('Missed');
    await dispatchAction(store, foregroundChanged(true));
    await settleRequests();
    expect(screen.getByText('1 new post')).toBeOnTheScreen();
  });

  it('signs out when the socket reports a revoked token', async () => {
    const { services } = await renderWithPost();
    await changeServer(() => revokeToken(services.apiDatabase, services.tokenStorage.token));
    expect(screen.getByText('Join the community')).toBeOnTheScreen();
  });
});

describe('posts', () => {
  it('rolls back a refused like and says why', async () => {
    const { services, member } = await renderWithPost();
    member.isSuspended = true;
    services.network.condition = { responseDelayMs: 1000 };
    await pressButton('Like (0)');
    expect(screen.getByRole('button', { name: 'Unlike (1)' })).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Like (0)' })).toBeOnTheScreen();
    expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
  });

  it('marks a reported post', async () => {
    await renderWithPost();
    await pressButton('Report post');
    expect(screen.getByText('Reported')).toBeOnTheScreen();
  });

  it('sends no report if the confirmation is declined', async () => {
    const { services, post } = await renderWithPost();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressButton('Report post');
    expect(post.reportCount).toBe(0);
  });

  it("removes a blocked author's posts", async () => {
    await renderWithPost();
    await pressButton('Post options');
    await pressButton('Block Author');
    expect(screen.getByText('No posts yet')).toBeOnTheScreen();
  });

  it("does not offer a member to delete another's post", async () => {
    await renderWithPost();
    await pressButton('Post options');
    expect(screen.getByText('Copy text')).toBeOnTheScreen();
    expect(screen.queryByText('Delete post')).toBeNull();
  });

  it.each(['member', 'admin'])('lets the permitted %s delete a post', async (role) => {
    const { services, member, author, publishPost } = createSignedInServices({ role });
    publishPost('A post', { author: role === 'admin' ? author : member });
    await renderFeed(services);
    await pressButton('Post options');
    await pressButton('Delete post');
    expect(services.apiDatabase.posts).toEqual([]);
    expect(screen.getByText('No posts yet')).toBeOnTheScreen();
  });

  it('copies the text of a post', async () => {
    const { services } = await renderWithPost();
    await pressButton('Post options');
    await pressButton('Copy text');
    expect(services.clipboard.text).toBe('A post');
  });

  it.each([
    [{ toneId: 'dna-layered', toneHz: 1420 }, [710, 1420]],
    [{ toneHz: 136.1, toneWaveform: 'sine' }, [136.1]],
    [{ toneId: 'tone-of-a-later-release', toneHz: 300 }, [300]],
  ])('plays the tone %j', async (postFields, expectedFrequencies) => {
    const { services } = await renderWithPost({ postFields });
    await pressButton(/^Play:/);
    const frequencies = services.audioEngine.getSoundingFrequencies();
    expect(frequencies.sort((first, second) => first - second)).toEqual(expectedFrequencies);
  });

  it('warns about a high-pitched custom tone', async () => {
    await renderWithPost({ postFields: { toneHz: 17_000, toneWaveform: 'sine' } });
    expect(screen.getByText(/Very high-pitched/)).toBeOnTheScreen();
  });

  it('expands a long post', async () => {
    const text = 'Line\n'.repeat(40);
    await renderWithPost({ postFields: { text } });
    fireEvent.press(screen.getByText('Read more'));
    expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
  });
});
