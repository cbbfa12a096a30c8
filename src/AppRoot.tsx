import { ExpoRoot } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import type { Services } from './services';
import { createAppStore } from './store/createAppStore';

const routes = require.context('../app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
