/**
 * Replaces the native modules with mocks that follow react-native-audio-api's source, and resets
 * the module registry. Require the services under test after calling it.
 */
export function mockNativeAudioApi(platform: 'ios' | 'android') {
  const listeners = new Set<{ name: string; callback: (event) => void }>();
  function addListener(name, callback) {
    const entry = { name, callback };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  }
  const createAsyncMock = (result?: unknown) => jest.fn(async () => result);

  const context = {
    resume: createAsyncMock(),
    suspend: createAsyncMock(),
    close: createAsyncMock(),
  };
  const recorder = {
    start: createAsyncMock({ status: 'success' }),
    stop: createAsyncMock({ status: 'success' }),
    onAudioReady: jest.fn(() => ({ status: 'success' })),
    onError: jest.fn(),
    clearOnAudioReady: jest.fn(),
    clearOnError: jest.fn(),
  };
  const api = {
    AudioContext: jest.fn(() => context),
    AudioRecorder: jest.fn(() => recorder),
    AudioManager: {
      addSystemEventListener: addListener,
      checkRecordingPermissions: createAsyncMock('Undetermined'),
      getDevicesInfo: createAsyncMock({ currentOutputs: [], availableOutputs: [] }),
      observeAudioInterruptions: jest.fn(),
      setAudioSessionActivity: createAsyncMock(),
      setAudioSessionOptions: jest.fn(),
    },
    PlaybackNotificationManager: {
      addEventListener: addListener,
      enableControl: createAsyncMock(),
      hide: createAsyncMock(),
      show: createAsyncMock(),
    },
  };

  jest.resetModules();
  jest.doMock('react-native-audio-api', () => api);
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('expo-linking', () => ({ openSettings: createAsyncMock() }));
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: () => (platform === 'android' ? { addListener } : null),
  }));

  return {
    ...api,
    context,
    recorder,
    emitEvent: (name: string, event = {}) =>
      listeners.forEach((entry) => entry.name === name && entry.callback(event)),
  };
}
