import { createAppStore } from '@/src/store/createAppStore';
import { appStarted } from '@/src/store/lifecycleSlice';
import { loadStoredData } from '@/src/store/persistence/storageThunks';

import { createFakeServices } from './createFakeServices';

/** Launches the store as the app does. Passing the same `services` again simulates a relaunch. */
export async function startTestStore(services = createFakeServices()) {
  const store = createAppStore(services);
  await store.dispatch(loadStoredData('startup'));
  store.dispatch(appStarted());
  await store.dispatch(loadStoredData('deferred'));
  return { store, services };
}
