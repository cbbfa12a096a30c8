import { createAppStore } from '@/src/store/createAppStore';
import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { selectSettings, updateSettings } from '@/src/store/settings/settingsSlice';
import {
  removeCustomTone,
  saveCustomTone,
  selectCustomTones,
} from '@/src/store/tones/customTonesSlice';
import { createFakeServices } from '@/testing/createFakeServices';
import { createMemoryStorage } from '@/testing/fakes/createMemoryStorage';
import { startTestStore } from '@/testing/startTestStore';

import { selectHasUnsavedChanges } from '../storageStatusSlice';
import { deleteLocalData, loadStoredData, saveChangedRecords } from '../storageThunks';

function createTone(id, changes = {}) {
  const createdAt = '2027-01-01T10:00:00.000Z';
  return { id, name: 'Bowl', hz: 210, waveform: 'sine', createdAt, ...changes };
}

function encode(record, version = 1) {
  return JSON.stringify({ version, record });
}

function startWithEntries(entries) {
  return startTestStore(createFakeServices({ storage: createMemoryStorage(entries) }));
}

function waitForPendingWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

const READABLE_ENTRY = { 'antinode/customTones/good': encode(createTone('good')) };

describe('saving', () => {
  it('restores a saved record after a relaunch', async () => {
    const { store, services } = await startTestStore();
    store.dispatch(saveCustomTone(createTone('a')));
    await waitForPendingWrites();
    const relaunched = await startTestStore(services);
    expect(selectCustomTones(relaunched.store.getState())).toEqual([createTone('a')]);
  });

  it('writes only the record that changed', async () => {
    const { store, services } = await startWithEntries(READABLE_ENTRY);
    const multiSet = jest.spyOn(services.storage, 'multiSet');
    store.dispatch(saveCustomTone(createTone('a')));
    await waitForPendingWrites();
    expect(multiSet.mock.calls).toEqual([[[['antinode/customTones/a', encode(createTone('a'))]]]]);
  });

  it('removes the key of a removed record', async () => {
    const { store, services } = await startWithEntries(READABLE_ENTRY);
    store.dispatch(removeCustomTone('good'));
    await waitForPendingWrites();
    expect(services.storage.entries.has('antinode/customTones/good')).toBe(false);
  });

  it('prefers a record saved during loading to the stored one', async () => {
    const storage = createMemoryStorage(READABLE_ENTRY);
    const store = createAppStore(createFakeServices({ storage }));
    const loading = store.dispatch(loadStoredData('startup'));
    store.dispatch(saveCustomTone(createTone('good', { name: 'Newer' })));
    await loading;
    await waitForPendingWrites();
    expect(storage.entries.get('antinode/customTones/good')).toContain('Newer');
  });
});

describe.each([
  ['malformed JSON', '{"version":1,'],
  ['a later schema version', encode(createTone('bad'), 2)],
  ['a field that fails the schema', encode(createTone('bad', { hz: 'high' }))],
])('a record with %s', (_description, text) => {
  const entries = { ...READABLE_ENTRY, 'antinode/customTones/bad': text };

  it('is skipped while the rest load', async () => {
    const { store } = await startWithEntries(entries);
    expect(selectCustomTones(store.getState())).toEqual([createTone('good')]);
  });

  it('stays in storage when its collection is saved', async () => {
    const { store, services } = await startWithEntries(entries);
    store.dispatch(saveCustomTone(createTone('a')));
    await waitForPendingWrites();
    expect(services.storage.entries.get('antinode/customTones/bad')).toBe(text);
  });
});

it('keeps a copy of an unreadable record before its key is reused', async () => {
  const { store, services } = await startWithEntries({ 'antinode/settings/current': 'corrupt' });
  store.dispatch(updateSettings({ a4Hz: 432 }));
  await waitForPendingWrites();
  expect([...services.storage.entries.values()]).toContain('corrupt');
});

it('loads the other records when one row fails the batch read', async () => {
  const storage = createMemoryStorage({ ...READABLE_ENTRY, 'antinode/customTones/huge': '' });
  const { getItem } = storage;
  storage.multiGet = () => Promise.reject(new Error('Row too big'));
  storage.getItem = (key) =>
    key.endsWith('huge') ? Promise.reject(new Error('Row too big')) : getItem(key);
  const { store } = await startTestStore(createFakeServices({ storage }));
  expect(selectCustomTones(store.getState())).toEqual([createTone('good')]);
});

it('loads a large collection completely, in batches of at most 200 keys', async () => {
  const ids = Array.from({ length: 450 }, (_, index) => `tone-${index}`);
  const storage = createMemoryStorage(
    Object.fromEntries(ids.map((id) => [`antinode/customTones/${id}`, encode(createTone(id))])),
  );
  const multiGet = jest.spyOn(storage, 'multiGet');
  const { store } = await startTestStore(createFakeServices({ storage }));
  expect(selectCustomTones(store.getState())).toHaveLength(450);
  expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([200, 200, 50]);
});

describe('a failed write', () => {
  async function startWithFailedWrite() {
    const { store, services } = await startTestStore();
    await waitForPendingWrites();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    store.dispatch(saveCustomTone(createTone('a')));
    await waitForPendingWrites();
    return { store, services };
  }

  it('is reported', async () => {
    const { store } = await startWithFailedWrite();
    expect(selectHasUnsavedChanges(store.getState())).toBe(true);
  });

  it('keeps the record in the store', async () => {
    const { store } = await startWithFailedWrite();
    expect(selectCustomTones(store.getState())).toEqual([createTone('a')]);
  });

  it('is no longer reported after a successful retry', async () => {
    const { store } = await startWithFailedWrite();
    await store.dispatch(saveChangedRecords());
    expect(selectHasUnsavedChanges(store.getState())).toBe(false);
  });

  it('is retried when the app goes to the background', async () => {
    const { store, services } = await startWithFailedWrite();
    store.dispatch(foregroundChanged(false));
    await waitForPendingWrites();
    expect(services.storage.entries.has('antinode/customTones/a')).toBe(true);
  });
});

describe('deleteLocalData', () => {
  it('removes readable and unreadable records from storage', async () => {
    const { store, services } = await startWithEntries({
      ...READABLE_ENTRY,
      'antinode/customTones/bad': 'corrupt',
    });
    await store.dispatch(deleteLocalData());
    await waitForPendingWrites();
    expect([...services.storage.entries.keys()]).toEqual([]);
  });

  it('resets the store', async () => {
    const { store } = await startTestStore();
    store.dispatch(updateSettings({ a4Hz: 432 }));
    await store.dispatch(deleteLocalData());
    expect(selectSettings(store.getState()).a4Hz).toBe(440);
  });
});
