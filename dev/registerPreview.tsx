import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/src/AppRoot';

import { PreviewPanel } from './PreviewPanel';
import { createPreviewServices } from './services/createPreviewServices';

const services = createPreviewServices();

function Preview(): ReactElement {
  return (
    <>
      <AppRoot services={services} />
      <PreviewPanel />
    </>
  );
}

registerRootComponent(Preview);
