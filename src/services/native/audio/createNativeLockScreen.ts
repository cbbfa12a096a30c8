import { PlaybackNotificationManager } from 'react-native-audio-api';

import type { LockScreenService } from '../../audio';
import { createTaskQueue } from '../../createTaskQueue';

import { joinAudioSession, leaveAudioSession } from './audioSession';

/** Android starts with no control and iOS with the track controls, so each one is set. */
const CONTROL_STATES = [
  ['play', true],
  ['pause', true],
  ['stop', true],
  ['nextTrack', false],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
] as const;

const COMMAND_EVENTS = [
  ['play', 'playbackNotificationPlay'],
  ['pause', 'playbackNotificationPause'],
  ['stop', 'playbackNotificationStop'],
  // Android draws no Stop button beside Pause. There, dismissing the paused notification stops.
  ['stop', 'playbackNotificationDismissed'],
] as const;

export function createNativeLockScreen(): LockScreenService {
  const enqueueTask = createTaskQueue();
  let isShown = false;

  return {
    show: ({ title, isPlaying, durationSec, elapsedSec }) =>
      enqueueTask(async () => {
        const wasShown = isShown;
        isShown = true;
        await PlaybackNotificationManager.show({
          title,
          artist: 'Antinode',
          state: isPlaying ? 'playing' : 'paused',
          speed: isPlaying ? 1 : 0,
          duration: durationSec,
          elapsedTime: elapsedSec,
        });
        if (!wasShown) {
          for (const [control, isEnabled] of CONTROL_STATES) {
            await PlaybackNotificationManager.enableControl(control, isEnabled);
          }
        }
        if (isPlaying) await joinAudioSession('lockScreen');
      }),
    hide: () =>
      enqueueTask(async () => {
        if (!isShown) return;
        isShown = false;
        await PlaybackNotificationManager.hide();
        await leaveAudioSession('lockScreen');
      }),
    subscribe(listener) {
      const subscriptions = COMMAND_EVENTS.map(([command, eventName]) =>
        PlaybackNotificationManager.addEventListener(eventName, () => listener(command)),
      );
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
