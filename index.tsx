import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from './src/AppRoot';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
