import { openSettings } from 'expo-linking';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import type { MicrophoneService, MicrophoneStreamOptions } from '../microphone';

import { joinAudioSession, leaveAudioSession } from './audio/audioSession';
import { subscribeToRouteChanges } from './audio/subscribeToRouteChanges';

/** The recorder reports a failure in its result and does not throw. */
function throwOnError(result: { status: 'success' } | { status: 'error'; message: string }): void {
  if (result.status === 'error') throw new Error(result.message);
}

export function createNativeMicrophone(): MicrophoneService {
  // Garbage collection stops a recorder, so this reference lasts as long as the service.
  let recorder: AudioRecorder | null = null;

  async function startRecorder(options: MicrophoneStreamOptions): Promise<void> {
    const { sampleRate, frameLength, onFrame, onError } = options;
    await joinAudioSession('microphone');
    recorder ??= new AudioRecorder();
    recorder.onError(({ message }) => onError(new Error(message)));
    const format = { sampleRate, bufferLength: frameLength, channelCount: 1 };
    throwOnError(
      recorder.onAudioReady(format, ({ buffer, numFrames }) => {
        // Only the flush at the end of a stream is shorter.
        if (numFrames !== frameLength) return;
        try {
          onFrame(buffer.getChannelData(0));
        } catch (error) {
          // The library discards exceptions from its callbacks.
          onError(new Error('onFrame failed', { cause: error }));
        }
      }),
    );
    throwOnError(await recorder.start());
  }

  async function stop(): Promise<void> {
    recorder?.clearOnAudioReady();
    recorder?.clearOnError();
    // An idle recorder resolves with an error status, which needs no handling.
    await recorder?.stop();
    await leaveAudioSession('microphone');
  }

  return {
    checkPermission: async () => (await AudioManager.checkRecordingPermissions()) === 'Granted',
    requestPermission: async () => (await AudioManager.requestRecordingPermissions()) === 'Granted',
    openSystemSettings: openSettings,
    async start(options) {
      try {
        await startRecorder(options);
      } catch (error) {
        await stop();
        throw error;
      }
    },
    stop,
    subscribeToInputChanges(listener) {
      // Starting the recorder changes the category, so reacting to that change would loop.
      const unsubscribeFromRoute = subscribeToRouteChanges(({ isDeviceChange }) => {
        if (isDeviceChange) listener();
      });
      const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'ended') listener();
      });
      return () => {
        unsubscribeFromRoute();
        subscription.remove();
      };
    },
  };
}
