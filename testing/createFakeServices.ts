import { createFakeAudioServices } from './fakes/createFakeAudioServices';
import { createFakeCommunityServices } from './fakes/createFakeCommunityServices';
import { createFakeMicrophone } from './fakes/createFakeMicrophone';
import { createMemoryStorage } from './fakes/createMemoryStorage';

function createFakeScreenWakeLock() {
  const screenWakeLock = {
    lockCount: 0,
    acquire() {
      screenWakeLock.lockCount += 1;
      return () => {
        screenWakeLock.lockCount -= 1;
      };
    },
  };
  return screenWakeLock;
}

/** Returns a fake of every service. Confirmation dialogs are accepted unless a test says otherwise. */
export function createFakeServices(overrides = {}) {
  return {
    ...createFakeAudioServices(),
    ...createFakeCommunityServices(),
    deviceLanguageCode: 'en',
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    haptics: { playPattern: jest.fn() },
    microphone: createFakeMicrophone(),
    screenWakeLock: createFakeScreenWakeLock(),
    storage: createMemoryStorage(),
    ...overrides,
  };
}
