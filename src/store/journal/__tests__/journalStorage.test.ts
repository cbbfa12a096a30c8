import { createAppStore } from '@/src/store/createAppStore';
import { loadStoredData, saveChangedRecords } from '@/src/store/persistence/storageThunks';
import { createEntry } from '@/testing/createPracticeRecords';
import { startTestStore } from '@/testing/startTestStore';

import { createBlankFields, validateFields } from '../entry';
import {
  journalEntriesSlice,
  selectEntries,
  selectEntryById,
  selectUnsavedDrafts,
} from '../journalSlices';
import { deleteEntry, saveEntry, updateDraft } from '../journalThunks';

const BLANK_FIELDS = createBlankFields({});
const OLDER_ENTRY = createEntry({ id: 'older', createdAt: '2026-01-01T10:00:00.000Z' });
const NEWER_ENTRY = createEntry({ id: 'newer', createdAt: '2026-02-01T10:00:00.000Z' });
let store;
let services;

beforeEach(async () => {
  ({ store, services } = await startTestStore());
  store.dispatch(journalEntriesSlice.saveRecord(OLDER_ENTRY));
  store.dispatch(journalEntriesSlice.saveRecord(NEWER_ENTRY));
  await store.dispatch(saveChangedRecords());
});

async function getStateAfterRelaunch() {
  await store.dispatch(saveChangedRecords());
  return (await startTestStore(services)).store.getState();
}

describe('an entry', () => {
  it('keeps its position in the list when it is edited', async () => {
    await store.dispatch(saveEntry('older', { ...OLDER_ENTRY, title: 'Edited' }));
    expect(selectEntries(store.getState()).map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  it('is saved by writing one record', async () => {
    const multiSet = jest.spyOn(services.storage, 'multiSet');
    await store.dispatch(saveEntry('older', { ...OLDER_ENTRY, title: 'Edited' }));
    expect(multiSet.mock.calls).toEqual([
      [[['antinode/journalEntries/older', expect.any(String)]]],
    ]);
  });

  it('is not read before the first screen', async () => {
    const multiGet = jest.spyOn(services.storage, 'multiGet');
    await createAppStore(services).dispatch(loadStoredData('startup'));
    expect(multiGet.mock.calls.flat(2)).not.toContain('antinode/journalEntries/older');
  });

  it('takes its draft with it when it is deleted', async () => {
    store.dispatch(updateDraft('older', OLDER_ENTRY, { title: 'Edited' }));
    await store.dispatch(deleteEntry('older'));
    expect([...services.storage.entries.keys()]).toEqual(['antinode/journalEntries/newer']);
  });
});

describe('a draft', () => {
  it('survives a relaunch with oversized text intact', async () => {
    const body = 'a'.repeat(50_000);
    store.dispatch(updateDraft('new', BLANK_FIELDS, { body }));
    expect(selectUnsavedDrafts(await getStateAfterRelaunch())).toMatchObject([{ id: 'new', body }]);
  });

  it('leaves the saved entry unchanged', async () => {
    store.dispatch(updateDraft('older', OLDER_ENTRY, { title: 'Edited' }));
    expect(selectEntryById(await getStateAfterRelaunch(), 'older')).toEqual(OLDER_ENTRY);
  });

  it('is not replaced by the draft of another entry', () => {
    store.dispatch(updateDraft('first', BLANK_FIELDS, { title: 'First' }));
    store.dispatch(updateDraft('second', BLANK_FIELDS, { title: 'Second' }));
    expect(selectUnsavedDrafts(store.getState())).toHaveLength(2);
  });

  it('is removed when its change is reverted', () => {
    store.dispatch(updateDraft('new', BLANK_FIELDS, { title: 'A' }));
    store.dispatch(updateDraft('new', BLANK_FIELDS, { title: '' }));
    expect(selectUnsavedDrafts(store.getState())).toEqual([]);
  });

  it('stays in storage if its entry cannot be written', async () => {
    store.dispatch(updateDraft('new', BLANK_FIELDS, { title: 'Gong' }));
    await store.dispatch(saveChangedRecords());
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    expect(await store.dispatch(saveEntry('new', { ...BLANK_FIELDS, title: 'Gong' }))).toBe(false);
    expect(selectUnsavedDrafts(await getStateAfterRelaunch())).toMatchObject([{ title: 'Gong' }]);
  });

  it('keeps text that is typed while its entry is being written', async () => {
    const saving = store.dispatch(saveEntry('new', { ...BLANK_FIELDS, title: 'Gong' }));
    store.dispatch(updateDraft('new', BLANK_FIELDS, { title: 'Gongs' }));
    await saving;
    expect(selectUnsavedDrafts(store.getState())).toMatchObject([{ title: 'Gongs' }]);
  });
});

it.each([
  ['20,000 characters', { body: 'a'.repeat(20_000) }, null],
  ['20,000 emoji', { body: '🔔'.repeat(20_000) }, null],
  ['20,001 characters', { body: 'a'.repeat(20_001) }, 'tooLong'],
  ['a title of 201 characters', { title: 'a'.repeat(201) }, 'tooLong'],
  ['only white space', { title: ' ', body: '\n' }, 'empty'],
  ['only a linked session', { sessionId: 'session' }, null],
])('validates an entry with %s', (_name, fields, expectedError) => {
  expect(validateFields({ ...BLANK_FIELDS, ...fields })).toBe(expectedError);
});
