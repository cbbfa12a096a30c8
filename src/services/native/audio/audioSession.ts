import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import type { SessionOptions } from 'react-native-audio-api';

import { createTaskQueue } from '../../createTaskQueue';

/** The lock screen is a client because iOS removes its controls from an inactive session. */
type SessionClient = 'playback' | 'microphone' | 'lockScreen';

const PLAYBACK_OPTIONS: SessionOptions = {
  iosCategory: 'playback',
  iosMode: 'default',
  iosOptions: [],
};

/** `allowBluetoothHFP` would make Bluetooth output mono and narrow-band, so it is never set. */
const RECORDING_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};

// The process has one audio session, and deactivating it stops every client.
const clients = new Set<SessionClient>();
const enqueueTask = createTaskQueue();

async function configureSession(changedClient: SessionClient): Promise<void> {
  AudioManager.setAudioSessionOptions(
    clients.has('microphone') ? RECORDING_OPTIONS : PLAYBACK_OPTIONS,
  );
  // On Android this call requests audio focus, which would silence music that the user is analyzing.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(clients.size > 0);
  else if (changedClient === 'playback') {
    AudioManager.observeAudioInterruptions(clients.has('playback'));
  }
  if (clients.has(changedClient)) await AudioManager.setAudioSessionActivity(true);
  else if (clients.size === 0) await AudioManager.setAudioSessionActivity(false);
}

/** Configures and activates the session for `client`. Rejects during a call on iOS. */
export function joinAudioSession(client: SessionClient): Promise<void> {
  return enqueueTask(() => {
    clients.add(client);
    return configureSession(client);
  });
}

export function leaveAudioSession(client: SessionClient): Promise<void> {
  return enqueueTask(async () => {
    if (clients.delete(client)) await configureSession(client);
  });
}
