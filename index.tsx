import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from './src/AppRoot';
import { createNativeServices } from './src/services/native/createNativeServices';
import { createAppStore } from './src/store/createAppStore';

const services = createNativeServices();
const store = createAppStore(services);

function App(): ReactElement {
  return <AppRoot services={services} store={store} />;
}

registerRootComponent(App);
