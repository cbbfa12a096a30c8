import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/src/AppRoot';
import { createAppStore } from '@/src/store/createAppStore';

import { PreviewPanel } from './PreviewPanel';
import { createPreviewServices } from './services/createPreviewServices';

const services = createPreviewServices();
const store = createAppStore(services);

function Preview(): ReactElement {
  return (
    <>
      <AppRoot services={services} store={store} />
      <PreviewPanel />
    </>
  );
}

registerRootComponent(Preview);
