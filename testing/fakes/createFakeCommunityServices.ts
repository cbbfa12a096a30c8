import { createFakeTransport } from '@/dev/api/createFakeTransport';
import { createFakeDatabase } from '@/dev/api/fakeDatabase';
import { simulateNetwork } from '@/dev/api/simulateNetwork';
import type { NetworkCondition } from '@/dev/api/simulateNetwork';

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  const network = {
    /** Assign it for a failure that the phone's network state does not show. */
    condition: {} as NetworkCondition,
    setConnected(isConnected: boolean) {
      network.condition = { isOffline: !isConnected };
      listeners.forEach((listener) => listener(isConnected));
    },
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(!network.condition.isOffline);
      return () => void listeners.delete(listener);
    },
  };
  return network;
}

function createFakeTokenStorage() {
  const tokenStorage = {
    token: null as string | null,
    readToken: async () => tokenStorage.token,
    writeToken: async (token: string) => void (tokenStorage.token = token),
    deleteToken: async () => void (tokenStorage.token = null),
  };
  return tokenStorage;
}

function createFakeClipboard() {
  const clipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText: async (text: string) => void (clipboard.text = text),
  };
  return clipboard;
}

/** `apiDatabase` is the fake server's data, and both functions of `apiTransport` are spies. */
export function createFakeCommunityServices() {
  const apiDatabase = createFakeDatabase();
  const network = createFakeNetwork();
  const transport = simulateNetwork(createFakeTransport(apiDatabase), () => network.condition);
  return {
    apiDatabase,
    apiTransport: {
      sendRequest: jest.fn(transport.sendRequest),
      openSocket: jest.fn(transport.openSocket),
    },
    clipboard: createFakeClipboard(),
    network,
    tokenStorage: createFakeTokenStorage(),
  };
}
