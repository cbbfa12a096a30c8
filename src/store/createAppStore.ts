import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import type { Services } from '@/src/services';
import { createTaskQueue } from '@/src/services/createTaskQueue';

import { registerCommunityListeners } from './community/registerCommunityListeners';
import { createRecordStorage } from './persistence/createRecordStorage';
import { registerStorageListeners } from './persistence/registerStorageListeners';
import { registerPlaybackListeners } from './playback/registerPlaybackListeners';
import { rootReducer } from './rootReducer';
import { registerSessionListeners } from './sessions/registerSessionListeners';
import { registerLanguageListener } from './settings/registerLanguageListener';
import type { AppDispatch, AppStore, RootState, StoreDependencies } from './types';

export function createAppStore(services: Services): AppStore {
  const dependencies: StoreDependencies = {
    services,
    recordStorage: createRecordStorage(services.storage),
    enqueueStorageTask: createTaskQueue(),
  };

  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  registerStorageListeners(startListening);
  registerLanguageListener(startListening, dependencies);
  registerPlaybackListeners(startListening, dependencies);
  registerSessionListeners(startListening, dependencies);
  registerCommunityListeners(startListening, dependencies);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every record on every action, which stalls a long journal.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
}
