import * as Clipboard from 'expo-clipboard';

import type { ApiTransport, CommunityServices } from '@/src/services/community';
import { createHttpTransport } from '@/src/services/createHttpTransport';

import { addSampleData } from '../api/addSampleData';
import { createFakeTransport } from '../api/createFakeTransport';
import { createFakeDatabase } from '../api/fakeDatabase';
import { SERVER_UNAVAILABLE, simulateNetwork } from '../api/simulateNetwork';
import type { NetworkCondition } from '../api/simulateNetwork';
import { getPreviewControl, subscribeToPreviewControl } from '../previewControls';
import type { PreviewControls } from '../previewControls';

import { previewTokenStorage } from './previewTokenStorage';

const NETWORK_CONDITIONS: Record<PreviewControls['network'], NetworkCondition> = {
  online: {},
  slow: { responseDelayMs: 4000 },
  offline: { isOffline: true },
  refusing: { refusal: SERVER_UNAVAILABLE },
};

function createSampleTransport(): ApiTransport {
  const database = createFakeDatabase();
  addSampleData(database);
  return createFakeTransport(database, (email, code) =>
    console.info(`Sign-in code for ${email}: ${code}`),
  );
}

/** Follows the `api` control. The fake's data lasts until the page reloads. */
function createSwitchedTransport(): ApiTransport {
  const serverTransport = createHttpTransport(process.env.EXPO_PUBLIC_API_URL);
  let fakeTransport: ApiTransport | undefined;

  function getTransport(): ApiTransport {
    if (getPreviewControl('api') === 'server') return serverTransport;
    fakeTransport ??= createSampleTransport();
    return fakeTransport;
  }

  return {
    sendRequest: (request) => getTransport().sendRequest(request),
    openSocket: (path, handlers) => getTransport().openSocket(path, handlers),
  };
}

export function createPreviewCommunityServices(): CommunityServices {
  return {
    apiTransport: simulateNetwork(
      createSwitchedTransport(),
      () => NETWORK_CONDITIONS[getPreviewControl('network')],
    ),
    clipboard: { readText: Clipboard.getStringAsync, writeText: Clipboard.setStringAsync },
    network: {
      subscribe(listener) {
        const reportState = (): void => listener(getPreviewControl('network') !== 'offline');
        reportState();
        return subscribeToPreviewControl('network', reportState);
      },
    },
    tokenStorage: previewTokenStorage,
  };
}
