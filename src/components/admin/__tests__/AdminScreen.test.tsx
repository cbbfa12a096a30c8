import { screen } from '@testing-library/react-native';

import { createSignedInServices, listRequests } from '@/testing/community/fakeMembers';
import { pressButton, settleRequests } from '@/testing/community/userActions';
import { renderApp } from '@/testing/renderApp';

async function renderDashboard(role = 'admin') {
  const context = createSignedInServices({ role });
  const post = context.publishPost('Spam', { isHidden: true, reportCount: 3 });
  context.publishPost('Listen', { toneId: 'solfeggio-528' });
  await renderApp('/admin', context.services);
  await settleRequests();
  return { ...context, post };
}

it('denies a member, without requesting admin data', async () => {
  const { services } = await renderDashboard('member');
  expect(screen.getByText('Access denied')).toBeOnTheScreen();
  expect(listRequests(services)).toEqual(['GET /account']);
});

it('denies an admin whose role has been withdrawn', async () => {
  const { member } = await renderDashboard();
  member.role = 'member';
  await pressButton('Restore');
  expect(screen.getByText('Access denied')).toBeOnTheScreen();
});

it('describes a chart for screen readers', async () => {
  await renderDashboard();
  expect(screen.getByLabelText('Posts per day. Average 0.1 · peak 2')).toBeOnTheScreen();
});

it('lists a shared tone by name', async () => {
  await renderDashboard();
  expect(screen.getByText(/Solfeggio Mi/)).toBeOnTheScreen();
});

it('removes a reported post', async () => {
  const { services, post } = await renderDashboard();
  await pressButton('Remove');
  expect(services.apiDatabase.posts).not.toContain(post);
  expect(screen.getByText('Nothing to review.')).toBeOnTheScreen();
});

it('restores a reported post', async () => {
  const { post } = await renderDashboard();
  await pressButton('Restore');
  expect(post.isHidden).toBe(false);
  expect(screen.getByText('Nothing to review.')).toBeOnTheScreen();
});

it('suspends an author', async () => {
  await renderDashboard();
  await pressButton('Suspend');
  expect(screen.getByText('3 reports · Hidden · Author suspended')).toBeOnTheScreen();
});

it('reinstates a suspended member', async () => {
  const { author } = await renderDashboard();
  author.isSuspended = true;
  await pressButton('Suspended members');
  await pressButton('Reinstate: Author');
  expect(author.isSuspended).toBe(false);
});
