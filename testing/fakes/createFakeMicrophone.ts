export function createFakeMicrophone() {
  const inputChangeListeners = new Set<() => void>();
  const microphone = {
    isPermissionGranted: true,
    /** The options of the running stream, or null while stopped. */
    stream: null,
    checkPermission: jest.fn(async () => microphone.isPermissionGranted),
    requestPermission: jest.fn(async () => microphone.isPermissionGranted),
    openSystemSettings: jest.fn(async () => {}),
    start: jest.fn(async (options) => {
      microphone.stream = options;
    }),
    stop: jest.fn(async () => {
      microphone.stream = null;
    }),
    subscribeToInputChanges(listener) {
      inputChangeListeners.add(listener);
      return () => inputChangeListeners.delete(listener);
    },
    emitInputChange: () => inputChangeListeners.forEach((listener) => listener()),
    emitFrame: (frame: Float32Array) => microphone.stream.onFrame(frame),
  };
  return microphone;
}
