import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';

import type { CommunityServices } from '../community';
import { createHttpTransport } from '../createHttpTransport';

const TOKEN_KEY = 'antinode.sessionToken';

/** Readable while the phone is locked during a session, and never restored to another phone. */
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeCommunityServices(): CommunityServices {
  // NetInfo's reachability check polls a third party's server on iOS. Without the check,
  // `isInternetReachable` is always false there, so only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiTransport: createHttpTransport(process.env.EXPO_PUBLIC_API_URL),
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      writeText: (text) => Clipboard.setStringAsync(text),
    },
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    tokenStorage: {
      readToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
      writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
      deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
    },
  };
}
