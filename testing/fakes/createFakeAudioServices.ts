import { createPlayer } from '@/src/audio/createPlayer';

import { createFakeAudioEngine } from './createFakeAudioEngine';

function createEventSource() {
  const listeners = new Set<(value?: unknown) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value?: unknown) => listeners.forEach((listener) => listener(value)),
  };
}

function createFakeAudioOutput(engine) {
  const interruptions = createEventSource();
  const output = {
    isOpen: false,
    open: jest.fn(async () => {
      output.isOpen = true;
      return engine;
    }),
    close: jest.fn(async () => {
      output.isOpen = false;
    }),
    subscribeToInterruptions: interruptions.subscribe,
    emitInterruption: interruptions.emit,
  };
  return output;
}

function createFakeHeadphones() {
  const changes = createEventSource();
  let isConnected = false;
  return {
    checkConnection: async () => isConnected,
    subscribe: changes.subscribe,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    },
  };
}

function createFakeLockScreen() {
  const commands = createEventSource();
  const lockScreen = {
    /** The information on display, or null while hidden. */
    info: null,
    async show(info) {
      lockScreen.info = info;
    },
    async hide() {
      lockScreen.info = null;
    },
    subscribe: commands.subscribe,
    emitCommand: commands.emit,
  };
  return lockScreen;
}

/** The real player on `audioEngine`. Tests also receive the engine and the output. */
export function createFakeAudioServices(audioEngine = createFakeAudioEngine()) {
  const audioOutput = createFakeAudioOutput(audioEngine);
  return {
    audioEngine,
    audioOutput,
    headphones: createFakeHeadphones(),
    lockScreen: createFakeLockScreen(),
    player: createPlayer(audioOutput),
  };
}
