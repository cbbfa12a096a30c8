import { createFeedData } from '@/src/api/feed/feedData';
import { createSignedInServices, listRequests } from '@/testing/community/fakeMembers';
import { createFakeServices } from '@/testing/createFakeServices';
import { startTestStore } from '@/testing/startTestStore';

import { foregroundChanged } from '../../lifecycleSlice';
import { deleteLocalData } from '../../persistence/storageThunks';
import { selectProfile } from '../accountSlice';
import { deleteAccount, signIn } from '../accountThunks';
import { cacheFeed } from '../cacheFeed';
import { selectIsOffline } from '../connectionSlice';
import { getApiClient } from '../getApiClient';
import { handleRejectedToken, signOut } from '../signOutThunks';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getStoredText = (services) => [...services.storage.entries.values()].join();

async function startWithCachedPost() {
  const { services, member, publishPost } = createSignedInServices();
  publishPost('Cached post');
  const { store } = await startTestStore(services);
  const api = store.dispatch(getApiClient());
  store.dispatch(cacheFeed(createFeedData(await api.listPosts(null))));
  await flushPromises();
  expect(getStoredText(services)).toContain('Cached post');
  return { store, services, api, member };
}

async function expectSignedOut(store, services) {
  await flushPromises();
  expect(selectProfile(store.getState())).toBeNull();
  expect(services.tokenStorage.token).toBeNull();
  expect(getStoredText(services)).not.toMatch(/Cached post|member@example\.com/);
}

beforeEach(() => jest.useFakeTimers());

it('makes no request without an account or the usage switch', async () => {
  const { store, services } = await startTestStore();
  store.dispatch(foregroundChanged(false));
  store.dispatch(foregroundChanged(true));
  await store.dispatch(deleteLocalData());
  await jest.runAllTimersAsync();
  expect(listRequests(services)).toEqual([]);
});

it('keeps the token only in the token storage', async () => {
  const { store, services } = await startTestStore();
  services.apiDatabase.codeByEmail.set('new@example.com', '123456');
  const { token } = await store.dispatch(signIn({ email: 'new@example.com', code: '123456' }));
  await flushPromises();
  expect(services.tokenStorage.token).toBe(token);
  expect(getStoredText(services) + JSON.stringify(store.getState())).not.toContain(token);
});

it('deletes a token that an earlier installation has left', async () => {
  const services = createFakeServices();
  services.tokenStorage.token = 'earlier token';
  await startTestStore(services);
  expect(services.tokenStorage.token).toBeNull();
});

it('stays signed in after a launch without a network', async () => {
  const { services } = createSignedInServices();
  services.network.setConnected(false);
  const { store } = await startTestStore(services);
  await flushPromises();
  expect(selectProfile(store.getState())).toMatchObject({ displayName: 'Member' });
});

it('picks up a new role on returning to the foreground', async () => {
  const { store, member } = await startWithCachedPost();
  member.role = 'admin';
  store.dispatch(foregroundChanged(true));
  await flushPromises();
  expect(selectProfile(store.getState()).role).toBe('admin');
});

it.each([
  ['sign-out', signOut],
  ['account deletion', deleteAccount],
  ['deletion of local data', deleteLocalData],
])('clears the token, profile and cache, and revokes the token, on %s', async (_name, thunk) => {
  const { store, services } = await startWithCachedPost();
  await store.dispatch(thunk());
  await expectSignedOut(store, services);
  expect(services.apiDatabase.accountByToken.size).toBe(0);
});

it('signs out while offline', async () => {
  const { store, services } = await startWithCachedPost();
  services.network.setConnected(false);
  await store.dispatch(signOut());
  await expectSignedOut(store, services);
});

it('signs out on 401', async () => {
  const { store, services, api } = await startWithCachedPost();
  services.apiDatabase.accountByToken.clear();
  await expect(api.listPosts(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  await expectSignedOut(store, services);
});

it('ignores a late 401 for an earlier token', async () => {
  const { store } = await startWithCachedPost();
  await store.dispatch(handleRejectedToken('earlier token'));
  expect(selectProfile(store.getState())).not.toBeNull();
});

it('stays signed in when account deletion fails', async () => {
  const { store, services } = await startWithCachedPost();
  services.network.setConnected(false);
  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network_error' });
  expect(selectProfile(store.getState())).not.toBeNull();
});

it('is offline from a timeout until the next response', async () => {
  const { store, services, api } = await startWithCachedPost();
  services.network.condition = { responseDelayMs: 60_000 };
  api.listPosts(null).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(selectIsOffline(store.getState())).toBe(true);
  services.network.condition = {};
  await api.getHealth();
  expect(selectIsOffline(store.getState())).toBe(false);
});
