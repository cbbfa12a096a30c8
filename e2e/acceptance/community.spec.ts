import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { SAMPLE_POST_COUNT } from '@/dev/api/addSampleData';
import { createEmail, signUp } from '@/testing/community/serverAccounts';

import { answerDialog, openApp, setControl } from '../support/app';
import { getButton, getPost, openSignedIn, SAMPLE_LOGINS, server } from '../support/community';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

// These tests share the server's one feed, so they run one at a time.
test.describe.configure({ mode: 'default' });

async function createPost(fields = {}) {
  const author = await signUp(server);
  return author.api.createPost({ text: `Post ${randomUUID()}`, ...fields });
}

async function signInAsNewMember(page: Page, displayName: string) {
  const email = createEmail();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(server.readCode(email));
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await getButton(page, 'Done').click();
}

test('acceptance 10: a third report hides a post and lists it for the admin', async ({
  page,
  browser,
}) => {
  const post = await createPost();
  for (const reporter of [await signUp(server), await signUp(server)]) {
    await reporter.api.reportPost(post.id);
  }
  await openApp(page, '/community');
  await getButton(page, 'Sign in').click();
  await signInAsNewMember(page, 'Third reporter');

  await getPost(page, post.text).getByRole('button', { name: 'Report post' }).click();
  await answerDialog(page, 'Report');
  await expect(getPost(page, post.text)).toHaveCount(0);

  const adminPage = await browser.newPage();
  await openSignedIn(adminPage, '/admin', await signUp(server, 'admin'));
  await adminPage.getByRole('heading', { name: 'Reported posts' }).scrollIntoViewIfNeeded();
  const reportedPost = adminPage.getByTestId('reported-post').filter({ hasText: post.text });
  await expect(reportedPost).toContainText('3 reports · Hidden');

  await reportedPost.getByRole('button', { name: 'Remove' }).click();
  await answerDialog(adminPage, 'Remove');
  await expect(reportedPost).toHaveCount(0);
  await adminPage.close();
});

test('acceptance 11: a member who opens the admin route is denied access', async ({ page }) => {
  await openSignedIn(page, '/admin', await signUp(server));
  await expect(page.getByRole('heading', { name: 'Access denied' })).toBeVisible();
  await expect(page.getByText('Daily active users')).toHaveCount(0);
});

test('a tone shared from the library is published after signing in', async ({ page }) => {
  const text = `Shared ${randomUUID()}`;
  await openApp(page, '/tones');
  await getButton(page, /^Share.*Solfeggio Mi/).click();
  await page.getByRole('textbox', { name: 'Your post' }).fill(text);
  await getButton(page, 'Sign in to publish').click();
  await signInAsNewMember(page, 'Bowl player');
  await getButton(page, 'Publish').click();
  await getButton(page, 'Agree and publish').click();

  await expect(page).toHaveURL(/\/community$/);
  await expect(getPost(page, text)).toContainText('Bowl player');
  await expect(getPost(page, text)).toContainText('528 Hz');
});

test('a post arrives live, plays its tone and disappears when deleted', async ({ page }) => {
  const earlierPost = await createPost();
  const author = await signUp(server);
  await openSignedIn(page, '/community', await signUp(server));
  await getPost(page, earlierPost.text).waitFor();

  const text = `Live ${randomUUID()}`;
  const post = await author.api.createPost({ text, toneHz: 136.1, toneWaveform: 'sine' });
  await getButton(page, /new post/).click();
  await getPost(page, text).getByRole('button', { name: /^Play/ }).click();
  await expect
    .poll(() => page.evaluate(() => window.measureAudioOutput().left.frequencyHz))
    .toBeCloseTo(136.1, 0);

  await author.api.deletePost(post.id);
  await expect(getPost(page, text)).toHaveCount(0);
});

test('the pill brings a reader who has scrolled down to the new post', async ({ page }) => {
  const author = await signUp(server);
  for (let index = 0; index < 8; index += 1) {
    await author.api.createPost({ text: 'A tall post' + '\nLine'.repeat(8) });
  }
  await openSignedIn(page, '/community', await signUp(server));
  await getPost(page, 'A tall post').first().waitFor();
  await scrollFeed(page, 1500);

  const post = await createPost();
  await getButton(page, /new post/).click();
  await expect(getPost(page, post.text)).toBeInViewport();
});

test('cached posts and the offline banner show after a restart', async ({ page }) => {
  const post = await createPost();
  await openSignedIn(page, '/community', await signUp(server));
  await getPost(page, post.text).waitFor();
  await setControl(page, 'network', 'offline');
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getPost(page, post.text)).toBeVisible();
});

test('without an account or the usage switch, the app contacts no server', async ({
  page,
  baseURL,
}) => {
  const externalUrls: string[] = [];
  page.on('websocket', (socket) => externalUrls.push(socket.url()));
  page.on('request', (request) => {
    if (!request.url().includes(baseURL)) externalUrls.push(request.url());
  });
  await openApp(page, '/');
  for (const name of ['Tones', 'Journal', 'Community', 'Settings']) {
    await page.getByRole('tab', { name }).click();
  }
  await page.getByRole('switch', { name: 'Share anonymous counts' }).waitFor();
  expect(externalUrls).toEqual([]);

  await page.getByRole('switch', { name: 'Share anonymous counts' }).click();
  await expect.poll(() => externalUrls).toEqual([`${API_URL}/usage`]);
});

/** Scrolls the feed by `distance`, and returns the largest vertical gap between cards in view. */
function scrollFeed(page: Page, distance: number) {
  return page.getByTestId('feed').evaluate(async (feed, offsetChange) => {
    feed.scrollTop += offsetChange;
    for (let frame = 0; frame < 2; frame += 1) await new Promise(requestAnimationFrame);
    const viewport = feed.getBoundingClientRect();
    const cards = [...feed.querySelectorAll('[data-testid="post"]')]
      .map((card) => card.getBoundingClientRect())
      .filter(({ top, bottom }) => bottom > viewport.top && top < viewport.bottom)
      .sort((first, second) => first.top - second.top);
    const gapStarts = [viewport.top, ...cards.map(({ bottom }) => bottom)];
    const gapEnds = [...cards.map(({ top }) => top), viewport.bottom];
    return Math.max(...gapEnds.map((end, index) => end - gapStarts[index]));
  }, distance);
}

test(`${SAMPLE_POST_COUNT} loaded posts scroll without blank rows`, async ({ page }) => {
  test.slow();
  await openSignedIn(page, '/community', SAMPLE_LOGINS.member, { controls: { api: 'fake' } });
  while (!(await page.getByText('You’ve read every post.').isVisible())) {
    await scrollFeed(page, 100_000);
  }
  expect(await page.getByTestId('post').count()).toBeLessThan(60);

  for (let section = 0; section < 4; section += 1) {
    // A jump like this, which a finger cannot make, is allowed to take more than two frames.
    await scrollFeed(page, -80_000);
    await expect.poll(() => scrollFeed(page, 0)).toBeLessThan(20);
    for (const distance of [...Array(12).fill(-400), ...Array(6).fill(400)]) {
      expect(await scrollFeed(page, distance)).toBeLessThan(20);
    }
  }
});
