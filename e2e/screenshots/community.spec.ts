import { createEmail, signUp } from '@/testing/community/serverAccounts';

import { answerDialog, openApp, setControl } from '../support/app';
import { getButton, openSignedIn, SAMPLE_LOGINS, server } from '../support/community';
import { API_URL } from '../support/environment';
import { defineScreenshots } from '../support/screenshots';

const controls = { api: 'fake' } as const;

defineScreenshots('sign in', async ({ page, t, capture }) => {
  const email = createEmail();
  await openApp(page, '/community');
  await capture('community-signed-out');

  await getButton(page, t('signIn.title')).click();
  await page.getByRole('textbox').fill('name@example');
  await getButton(page, t('signIn.email.send')).click();
  await page.getByText(t('signIn.email.invalid')).waitFor();
  await capture('sign-in-email-invalid');

  await page.getByRole('textbox').fill(email);
  await getButton(page, t('signIn.email.send')).click();
  await page.getByLabel(t('signIn.code.label')).fill('481');
  await capture('sign-in-code');

  await page.getByRole('textbox').fill(server.readCode(email) === '000000' ? '111111' : '000000');
  await page.getByText(t('api.invalidCode')).waitFor();
  await capture('sign-in-code-wrong');

  await page.getByRole('textbox').fill(server.readCode(email));
  await page.getByText(t('signIn.name.message')).waitFor();
  await capture('sign-in-name');
});

defineScreenshots('feed', async ({ page, t, capture }) => {
  await openSignedIn(page, '/community', SAMPLE_LOGINS.member, { controls });
  await getButton(page, `${t('community.like')} (14)`).click();
  await capture('community-feed');

  await getButton(page, t('community.postOptions')).nth(1).click();
  await capture('community-post-actions');
  await getButton(page, t('community.report.action')).last().click();
  await capture('community-report-confirmation');
  await answerDialog(page, t('community.report.confirm'));
  await getButton(page, /528/).first().click();
  await capture('community-reported-playing');

  await page.getByTestId('feed').evaluate((feed) => (feed.scrollTop = 760));
  await setControl(page, 'network', 'offline');
  await capture('community-offline');
});

defineScreenshots('feed states', async ({ page, t, capture }) => {
  const member = await signUp(server);
  const post = await member.api.createPost({ text: 'My first bowl rings at 210 Hz.' });
  let posts = [];
  await page.route(`${API_URL}/posts`, (route) =>
    route.fulfill({ json: { posts, nextCursor: null } }),
  );
  await openSignedIn(page, '/community', member, { controls: { network: 'refusing' } });
  await page.getByText(t('community.failed')).waitFor();
  await capture('community-failed');

  await setControl(page, 'network', 'offline');
  await page.reload();
  await page.getByText(t('api.networkError')).waitFor();
  await capture('community-offline-uncached');

  await setControl(page, 'network', 'slow');
  await page.getByRole('progressbar').waitFor();
  await capture('community-loading');
  await page.getByText(t('community.empty.title')).waitFor();
  await setControl(page, 'network', 'online');
  await capture('community-empty');

  posts = [post];
  await page.reload();
  await page.getByText(post.text).waitFor();
  await capture('community-end-of-feed');

  await (await signUp(server)).api.createPost({ text: 'A new post' });
  await getButton(page, /^\d+ |^\w+ \d+ /).waitFor();
  await capture('community-new-posts');
});

defineScreenshots('compose', async ({ page, t, capture }) => {
  await openSignedIn(page, '/community', SAMPLE_LOGINS.member, { controls });
  await getButton(page, t('compose.title')).click();
  await capture('compose-empty');

  await getButton(page, t('compose.attachTone')).click();
  await capture('compose-attach-tone');
  await page.getByRole('radio', { name: /528/ }).click();
  await page.getByRole('textbox').fill('One bowl, struck once, left to fade. '.repeat(30));
  await capture('compose-too-long');

  await page.getByRole('textbox').fill('Twenty minutes with this one before sleep.');
  await setControl(page, 'network', 'offline');
  await capture('compose-offline');

  await setControl(page, 'network', 'refusing');
  await getButton(page, t('compose.publish')).click();
  await capture('compose-rules');
  await getButton(page, t('rules.accept')).click();
  await capture('compose-failed');

  await setControl(page, 'network', 'online');
  await getButton(page, t('compose.publish')).click();
  await capture('compose-published');
});

defineScreenshots('account', async ({ page, t, capture }) => {
  await openSignedIn(page, '/community', SAMPLE_LOGINS.member, { controls });
  await getButton(page, t('community.postOptions')).first().click();
  await getButton(page, t('community.block.action', { name: 'Low B' })).click();
  await answerDialog(page, t('community.block.confirm'));
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await page.getByRole('switch', { name: t('account.usage.label') }).scrollIntoViewIfNeeded();
  await capture('account-settings');

  await getButton(page, /Sample Member/).click();
  await capture('account-display-name');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('rules.title')).click();
  await capture('account-rules');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('members.blocked.title')).click();
  await capture('account-blocked-members');
  await getButton(page, /Low B/).click();
  await capture('account-blocked-members-empty');

  await page.goto('/admin');
  await page.getByText(t('community.denied.message')).waitFor();
  await capture('admin-denied');
});

defineScreenshots('admin', async ({ page, t, capture }) => {
  await openSignedIn(page, '/admin', SAMPLE_LOGINS.admin, { controls });
  await capture('admin-overview');

  await page.getByTestId('dashboard').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await capture('admin-reported-posts');

  await getButton(page, t('admin.suspend.action')).first().click();
  await answerDialog(page, t('admin.suspend.action'));
  await getButton(page, t('members.suspended.title')).click();
  await capture('admin-suspended-members');
});

defineScreenshots('feed problems', async ({ page, t, capture }) => {
  await openSignedIn(page, '/community', SAMPLE_LOGINS.member, { controls });
  await page.getByTestId('post').first().waitFor();
  await setControl(page, 'network', 'refusing');
  await page.getByTestId('feed').evaluate((feed) => (feed.scrollTop = 1150));
  await capture('community-long-post');
  await page.getByTestId('feed').evaluate((feed) => (feed.scrollTop = feed.scrollHeight));
  await page.getByText(t('community.paging.failed')).scrollIntoViewIfNeeded();
  await capture('community-next-page-failed');

  await page.reload();
  await page.getByText(t('api.unexpected')).waitFor();
  await capture('community-refresh-failed');
});

defineScreenshots('suspended member', async ({ page, t, capture }) => {
  const [member, admin] = [await signUp(server), await signUp(server, 'admin')];
  await admin.api.suspendMember(member.profile.uid);
  await openSignedIn(page, '/community', member);
  await page.getByText(t('api.accountSuspended')).waitFor();
  await capture('community-suspended');

  await page.goto('/sign-in');
  await page.getByText(t('signIn.alreadySignedIn')).waitFor();
  await capture('sign-in-already-signed-in');
});

defineScreenshots('admin without activity', async ({ page, t, capture }) => {
  await page.route(`${API_URL}/admin/*`, async (route) => {
    const json = await (await route.fetch()).json();
    const emptyDays = json.postsPerDay?.map(({ day }) => ({ day, count: 0 }));
    const emptyKpis = { postsPerDay: emptyDays, dailyActiveUsers: emptyDays, mostSharedTones: [] };
    await route.fulfill({ json: { ...json, ...emptyKpis, reportedPostCount: 0, posts: [] } });
  });
  await openSignedIn(page, '/admin', await signUp(server, 'admin'));
  await page.getByText(t('admin.noReportedPosts')).waitFor();
  await capture('admin-empty');
});
