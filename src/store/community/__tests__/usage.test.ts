import { createSignedInServices } from '@/testing/community/fakeMembers';
import { startTestStore } from '@/testing/startTestStore';

import { foregroundChanged } from '../../lifecycleSlice';
import { selectToast } from '../../toastSlice';
import { selectIsOffline } from '../connectionSlice';
import { selectToneAttachment, updateDraft } from '../draftSlice';
import { publishDraft } from '../publishDraft';
import { updateUsage } from '../usageSlice';

async function dispatchAndFlush(store, action) {
  await store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

async function publishPresetTone(store) {
  const tone = selectToneAttachment(store.getState(), 'mood-432');
  store.dispatch(updateDraft({ text: 'Listen', tone }));
  await dispatchAndFlush(store, publishDraft());
}

function listUsageRequests(services) {
  return services.apiTransport.sendRequest.mock.calls
    .filter(([{ path }]) => path === '/usage')
    .map(([{ token, body }]) => ({ token, ...body }));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T12:00:00Z') }));

it('sends no event by default', async () => {
  const { store, services } = await startTestStore(createSignedInServices().services);
  await publishPresetTone(store);
  expect(listUsageRequests(services)).toEqual([]);
});

it("sends every event without the member's token", async () => {
  const { store, services } = await startTestStore(createSignedInServices().services);
  await dispatchAndFlush(store, updateUsage({ isEnabled: true }));
  await publishPresetTone(store);
  expect(listUsageRequests(services)).toEqual([
    { token: null, event: 'open' },
    { token: null, event: 'postCreated' },
    { token: null, event: 'toneShared', toneId: 'mood-432' },
  ]);
});

it('sends open once a day, across restarts', async () => {
  const { store, services } = await startTestStore();
  await dispatchAndFlush(store, updateUsage({ isEnabled: true }));
  const { store: restartedStore } = await startTestStore(services);
  await dispatchAndFlush(restartedStore, foregroundChanged(true));
  jest.setSystemTime(Date.parse('2027-03-02T00:00:01Z'));
  await dispatchAndFlush(restartedStore, foregroundChanged(true));
  const days = services.apiDatabase.usageEvents.map(({ day }) => day);
  expect(days).toEqual(['2027-03-01', '2027-03-02']);
});

it('shows nothing when an event fails', async () => {
  const { store, services } = await startTestStore();
  services.network.condition = { isOffline: true };
  await dispatchAndFlush(store, updateUsage({ isEnabled: true }));
  expect(listUsageRequests(services)).toHaveLength(1);
  expect(selectToast(store.getState())).toBeNull();
  expect(selectIsOffline(store.getState())).toBe(false);
});

it('sends a failed open event at the next return to the foreground', async () => {
  const { store, services } = await startTestStore();
  services.network.setConnected(false);
  await dispatchAndFlush(store, updateUsage({ isEnabled: true }));
  services.network.setConnected(true);
  await dispatchAndFlush(store, foregroundChanged(true));
  expect(services.apiDatabase.usageEvents).toHaveLength(1);
});
