import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import type { Services } from './services';
import type { AppStore } from './store/types';

const routes = require.context('../app');

interface AppRootProps {
  services: Services;
  /** Created once per process: it must outlive a remount, as the audio that it controls does. */
  store: AppStore;
}

export function AppRoot({ services, store }: AppRootProps): ReactElement {
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
