import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';

import { createNativeCommunityServices } from '../createNativeCommunityServices';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));
jest.mock('../../createHttpTransport');

it("turns off NetInfo's third-party reachability check", () => {
  createNativeCommunityServices();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('is connected although isInternetReachable is false, as it always is on iOS', () => {
  const listener = jest.fn();
  createNativeCommunityServices().network.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });
  expect(listener.mock.calls).toEqual([[true]]);
});

it('stores the token under a valid key, for this device only', async () => {
  await createNativeCommunityServices().tokenStorage.writeToken('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'token',
    {
      keychainAccessible: 'this device only',
    },
  );
});
