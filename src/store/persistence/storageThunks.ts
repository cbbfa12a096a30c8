import { PERSISTED_SLICES } from '../rootReducer';
import type { AppThunk } from '../types';

import { recordsLoaded } from './collection';
import type { LoadPhase } from './collection';
import { localDataDeleted, writeFinished } from './storageStatusSlice';

/** Loads the collections of `loadPhase` into the store. Rejects if storage cannot be listed. */
export function loadStoredData(loadPhase: LoadPhase): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, recordStorage, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      const allKeys = await services.storage.getAllKeys();
      const slices = PERSISTED_SLICES.filter((slice) => slice.loadPhase === loadPhase);
      const recordMaps = await Promise.all(
        slices.map(({ reducerPath, schema }) =>
          recordStorage.readRecords(reducerPath, schema, allKeys),
        ),
      );
      slices.forEach(({ reducerPath }, index) =>
        dispatch(recordsLoaded({ reducerPath, records: recordMaps[index] })),
      );
    });
}

/**
 * Writes every changed record and resolves whether all were written.
 * A record that fails stays in the store, and the next call writes it again.
 */
export function saveChangedRecords(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { recordStorage, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      const state = getState();
      const results = await Promise.allSettled(
        PERSISTED_SLICES.map(({ reducerPath }) =>
          recordStorage.writeChanges(reducerPath, state[reducerPath].records),
        ),
      );
      const hasFailed = results.some(({ status }) => status === 'rejected');
      dispatch(writeFinished({ hasFailed }));
      return !hasFailed;
    });
}

/** Empties storage and resets the store. Rejects, and changes nothing, if storage fails. */
export function deleteLocalData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { recordStorage, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      await recordStorage.deleteAll();
      dispatch(localDataDeleted());
      PERSISTED_SLICES.forEach(({ reducerPath }) =>
        dispatch(recordsLoaded({ reducerPath, records: {} })),
      );
    });
}
