import { fireEvent, screen } from '@testing-library/react-native';

import { addAccount } from '@/dev/api/fakeDatabase';
import { createSignedInServices, listRequests } from '@/testing/community/fakeMembers';
import { enterText, pressButton, settleRequests } from '@/testing/community/userActions';
import { advanceTime, renderApp } from '@/testing/renderApp';

const EMAIL = 'name@example.com';

async function requestCode(emailText = EMAIL) {
  await enterText('E-mail', emailText);
  await pressButton('Send code');
}

/** Opens Sign In from Settings, and requests a code. */
async function openCodeStep(emailText = EMAIL) {
  const { services } = await renderApp('/settings');
  await pressButton('Sign in');
  await requestCode(emailText);
  return { services, getCode: () => services.apiDatabase.codeByEmail.get(EMAIL) };
}

async function renderSettings(accountFields = {}) {
  const context = createSignedInServices(accountFields);
  await renderApp('/settings', context.services);
  await settleRequests();
  return context;
}

describe('signing in', () => {
  it('lets a new member choose a name, whatever the spaces and capitals in the address', async () => {
    const { getCode } = await openCodeStep(' Name@ Example.com ');
    await enterText('Six-digit code', getCode());
    await enterText('Display name', 'Low B');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Display name: Low B' })).toBeOnTheScreen();
  });

  it('returns an existing member to their draft', async () => {
    const { services } = await renderApp('/compose');
    addAccount(services.apiDatabase, { email: EMAIL });
    await enterText('Your post', 'Unsent');
    await pressButton('Sign in to publish');
    await requestCode();
    await enterText('Six-digit code', services.apiDatabase.codeByEmail.get(EMAIL));
    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Unsent');
    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
  });

  it('shows no error on the draft after signing in again following a 401', async () => {
    const { services, member } = createSignedInServices();
    await renderApp('/compose', services);
    await enterText('Your post', 'Unsent');
    services.apiDatabase.accountByToken.clear();
    await pressButton('Publish');
    await advanceTime(10_000);
    await pressButton('Sign in to publish');
    await requestCode(member.email);
    await enterText('Six-digit code', services.apiDatabase.codeByEmail.get(member.email));
    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
    expect(screen.queryByText(/signed out/)).toBeNull();
  });

  it('names a malformed address', async () => {
    await openCodeStep('name@example');
    expect(screen.getByText(/doesn’t look like an e-mail address/)).toBeOnTheScreen();
  });

  it('empties the field after a wrong code', async () => {
    const { services } = await openCodeStep();
    services.apiDatabase.codeByEmail.set(EMAIL, '111111');
    await enterText('Six-digit code', '222222');
    expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('pastes the code out of a copied sentence', async () => {
    const { services, getCode } = await openCodeStep();
    services.clipboard.text = `Your code is ${getCode()}. It lasts 10 minutes.`;
    await pressButton('Paste code');
    expect(screen.getByText('Welcome')).toBeOnTheScreen();
  });

  it('offers Resend only after the countdown', async () => {
    const { services } = await openCodeStep();
    expect(screen.getByLabelText('Resend code: 01:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Resend code/ })).toBeNull();
    await advanceTime(60_200);
    await pressButton('Resend code');
    expect(listRequests(services)).toEqual(['POST /auth/code', 'POST /auth/code']);
  });

  it('accepts the earlier code when a new one is refused', async () => {
    const { getCode } = await openCodeStep();
    await pressButton('Use another address');
    await requestCode();
    await pressButton('I already have a code');
    await enterText('Six-digit code', getCode());
    expect(screen.getByText('Welcome')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('renames the member', async () => {
    const { member } = await renderSettings();
    await pressButton(/^Display name/);
    await enterText('Display name', ' Evening bath ');
    await pressButton('Save');
    expect(member.displayName).toBe('Evening bath');
  });

  it('keeps a name that is too long, and states the limit', async () => {
    await renderSettings();
    await pressButton(/^Display name/);
    await enterText('Display name', 'a'.repeat(41));
    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('unblocks a member', async () => {
    const { member, author } = await renderSettings();
    member.blockedUids.add(author.uid);
    await pressButton('Blocked members');
    await pressButton('Unblock: Author');
    expect(screen.getByText('No one is blocked')).toBeOnTheScreen();
  });

  it.each([
    ['member', 0],
    ['admin', 1],
  ])('links a %s to the dashboard %d times', async (role, expectedCount) => {
    await renderSettings({ role });
    expect(screen.queryAllByText('Admin dashboard')).toHaveLength(expectedCount);
  });

  it('signs out', async () => {
    await renderSettings();
    await pressButton('Sign out');
    expect(screen.getByText(/Only the community needs an account/)).toBeOnTheScreen();
  });

  it.each([true, false])('deletes the account if confirmed: %s', async (isConfirmed) => {
    const { services, member } = await renderSettings();
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressButton('Delete account');
    expect(services.apiDatabase.accounts.includes(member)).toBe(!isConfirmed);
  });

  it('makes its first request when the usage switch is turned on', async () => {
    const { services } = await renderApp('/settings');
    await advanceTime(60_000);
    expect(listRequests(services)).toEqual([]);
    fireEvent(screen.getByLabelText('Share anonymous counts'), 'valueChange', true);
    await settleRequests();
    expect(listRequests(services)).toEqual(['POST /usage']);
  });

  it('loads no feed before the Community tab is opened', async () => {
    const { services } = await renderSettings();
    expect(listRequests(services)).toEqual(['GET /account']);
  });
});
