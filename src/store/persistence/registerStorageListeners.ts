import { foregroundChanged } from '../lifecycleSlice';
import { PERSISTED_SLICES } from '../rootReducer';
import type { StartAppListening } from '../types';

import { saveChangedRecords } from './storageThunks';

/** Saves after every change to a persisted slice. Leaving or entering the app retries failures. */
export function registerStorageListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      foregroundChanged.match(action) ||
      PERSISTED_SLICES.some(({ reducerPath }) => state[reducerPath] !== previousState[reducerPath]),
    effect: async (_action, { dispatch }) => {
      await dispatch(saveChangedRecords());
    },
  });
}
