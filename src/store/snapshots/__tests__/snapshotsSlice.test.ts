import { createSnapshot } from '@/testing/createSnapshot';
import { startTestStore } from '@/testing/startTestStore';

import { saveChangedRecords } from '../../persistence/storageThunks';
import { saveSnapshot, selectSnapshots } from '../snapshotsSlice';

describe('snapshotsSlice', () => {
  it.each([
    ['a labelled snapshot', { label: 'Fridge', note: 'Door open' }],
    ['a snapshot of silence', { peakHz: null }],
  ])('restores %s after a relaunch', async (_, fields) => {
    const snapshot = createSnapshot(fields);
    const { store, services } = await startTestStore();
    store.dispatch(saveSnapshot(snapshot));
    await store.dispatch(saveChangedRecords());

    const relaunched = await startTestStore(services);

    expect(selectSnapshots(relaunched.store.getState())).toEqual([snapshot]);
  });
});
