import { createFakeServices } from '@/testing/createFakeServices';
import { createMemoryStorage } from '@/testing/fakes/createMemoryStorage';
import { startTestStore } from '@/testing/startTestStore';

import { createAppStore } from '../../createAppStore';
import { PERSISTED_SLICES } from '../../rootReducer';
import { getCollectionKeyPrefix } from '../recordFormat';
import { deleteLocalData, loadStoredData, saveChangedRecords } from '../storageThunks';

// Both files hold what installed apps have stored. Add to them, and never edit an existing value.
import STORED_VALUES from './fixtures/schemaVersion1.json';
import SINGLE_RECORD_VARIANTS from './fixtures/schemaVersion1Variants.json';

/** Before the deadline of the stored session, on the day of the stored `open` event. */
const LAUNCH_TIME = new Date('2027-01-10T18:40:00.000Z');

const RECORD_ENTRIES = Object.entries(STORED_VALUES).filter(
  ([key]) => !key.startsWith('antinode/unreadable/'),
);

async function loadState(storedValues) {
  const store = createAppStore(createFakeServices({ storage: createMemoryStorage(storedValues) }));
  await store.dispatch(loadStoredData('startup'));
  await store.dispatch(loadStoredData('deferred'));
  return store.getState();
}

function findRecord(state, key) {
  const [, collectionName, id] = key.split('/');
  return state[collectionName].records[id];
}

/** Launches offline, because the fake server would reject the stored account and sign it out. */
async function launchOffline() {
  const services = createFakeServices({ storage: createMemoryStorage(STORED_VALUES) });
  services.network.setConnected(false);
  const { store } = await startTestStore(services);
  await jest.advanceTimersByTimeAsync(1000);
  await store.dispatch(saveChangedRecords());
  return { store, storage: services.storage };
}

beforeEach(() => jest.useFakeTimers({ now: LAUNCH_TIME }));
afterEach(() => jest.useRealTimers());

it.each(PERSISTED_SLICES.map(({ reducerPath }) => reducerPath))('has a record of %s', (name) => {
  const keys = RECORD_ENTRIES.map(([key]) => key);
  expect(keys.filter((key) => key.startsWith(getCollectionKeyPrefix(name)))).not.toEqual([]);
});

// `toMatchObject` admits the schema default of a field that is added later.
it.each(RECORD_ENTRIES)('loads every field of %s', async (key, text) => {
  expect(findRecord(await loadState(STORED_VALUES), key)).toMatchObject(JSON.parse(text).record);
});

it.each(SINGLE_RECORD_VARIANTS)('loads every field of %s in variant %#', async (key, text) => {
  expect(findRecord(await loadState({ [key]: text }), key)).toMatchObject(JSON.parse(text).record);
});

it('leaves every stored value unchanged by a launch', async () => {
  const { storage } = await launchOffline();
  expect(Object.fromEntries(storage.entries)).toEqual(STORED_VALUES);
});

it('leaves no key after local data is deleted', async () => {
  const { store, storage } = await launchOffline();
  await store.dispatch(deleteLocalData());
  await jest.advanceTimersByTimeAsync(1000);
  expect([...storage.entries.keys()]).toEqual([]);
});
