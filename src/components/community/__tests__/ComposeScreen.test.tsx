import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError } from '@/src/api/ApiError';
import { createSignedInServices } from '@/testing/community/fakeMembers';
import { enterText, pressButton } from '@/testing/community/userActions';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, renderApp } from '@/testing/renderApp';

async function renderDraft(text, options = {}) {
  const { services } = await renderApp('/compose', createSignedInServices(options).services);
  await enterText('Your post', text);
  return services;
}

const getPublishButton = () => screen.getByRole('button', { name: 'Publish' });

it('publishes and shows the post in the feed', async () => {
  await renderDraft('Hello');
  await pressButton('Publish');
  expect(screen.queryByLabelText('Your post')).toBeNull();
  expect(screen.getByTestId('post')).toHaveTextContent(/Hello/);
});

it('counts an emoji as one character', async () => {
  await renderDraft('🎸'.repeat(1000));
  expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen();
  expect(getPublishButton()).toBeEnabled();
});

it('keeps text over the limit, and says how much to remove', async () => {
  await renderDraft('a'.repeat(1005));
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('a'.repeat(1005));
  expect(screen.getByText(/Too long by 5 characters/)).toBeOnTheScreen();
  expect(getPublishButton()).toBeDisabled();
});

it('publishes the first post only after the rules are accepted', async () => {
  const { apiDatabase } = await renderDraft('Hello', { hasAcceptedRules: false });
  await pressButton('Publish');
  expect(apiDatabase.posts).toHaveLength(0);
  await pressButton('Agree and publish');
  expect(apiDatabase.posts).toHaveLength(1);
});

it('does not show the rules for the second post', async () => {
  const { apiDatabase } = await renderDraft('First', { hasAcceptedRules: false });
  await pressButton('Publish');
  await pressButton('Agree and publish');
  act(() => router.navigate('/compose'));
  await enterText('Your post', 'Second');
  await pressButton('Publish');
  expect(apiDatabase.posts).toHaveLength(2);
});

it('publishes without a tone that was attached and removed', async () => {
  const { apiDatabase } = await renderDraft('Hello');
  await pressButton('Attach a tone');
  await pressControl('radio', /528/);
  await pressButton('Remove tone');
  await pressButton('Publish');
  expect(apiDatabase.posts).toMatchObject([{ toneId: null, toneHz: null }]);
});

it.each([
  [new ApiError('rate_limited', '', 1500), /Try again in 25 minutes/],
  [new ApiError('validation_failed', ''), /That text wasn’t accepted/],
  [new ApiError('access_denied', ''), /Access denied/],
])('keeps the draft and explains refusal %#', async (refusal, expectedMessage) => {
  const { network } = await renderDraft('Hello');
  network.condition = { refusal };
  await pressButton('Publish');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Hello');
});

it('keeps the draft and offers sign-in on 401', async () => {
  const { apiDatabase } = await renderDraft('Hello');
  apiDatabase.accountByToken.clear();
  await pressButton('Publish');
  expect(screen.getByRole('button', { name: 'Sign in to publish' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Hello');
});

it('disables publishing while offline', async () => {
  const { network } = await renderDraft('Hello');
  act(() => network.setConnected(false));
  expect(getPublishButton()).toBeDisabled();
});

it('posts once when Publish is pressed again after a timeout', async () => {
  const { network, apiDatabase } = await renderDraft('Hello');
  network.condition = { responseDelayMs: 60_000 };
  await pressButton('Publish');
  await advanceTime(10_000);
  network.condition = {};
  await pressButton('Retry');
  await pressButton('Publish');
  expect(apiDatabase.posts).toHaveLength(1);
  expect(screen.getByTestId('post')).toHaveTextContent(/Hello/);
});

it('restores the draft after a restart', async () => {
  const services = await renderDraft('Unsent');
  screen.unmount();
  await renderApp('/compose', services);
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Unsent');
});
