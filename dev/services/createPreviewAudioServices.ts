import { createPlayer } from '@/src/audio/createPlayer';
import { OUTPUT_SAMPLE_RATE } from '@/src/audio/engine';
import type { AudioEngine, AudioOutput } from '@/src/audio/engine';
import type { AudioServices, HeadphoneService, LockScreenService } from '@/src/services/audio';

import { getPreviewControl, subscribeToPreviewControl } from '../previewControls';

import { createWebAudioEngine } from './createWebAudioEngine';
import { createOutputProbe, SILENT_READING } from './outputProbe';
import type { OutputReading } from './outputProbe';

declare global {
  interface Window {
    /** Lets end-to-end tests measure the samples that reach the speakers. */
    measureAudioOutput: () => OutputReading;
  }
}

/** The context is never suspended, so the probe keeps measuring after a sound has stopped. */
function createPreviewOutput(): AudioOutput {
  let engine: AudioEngine | undefined;
  window.measureAudioOutput = () => SILENT_READING;

  function createEngine(): AudioEngine {
    const context = new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE });
    const probe = createOutputProbe(context);
    window.measureAudioOutput = probe.measureOutput;
    return createWebAudioEngine(context, probe.input);
  }

  return {
    async open() {
      if (getPreviewControl('call') === 'ringing') throw new Error('A call holds the audio output');
      engine ??= createEngine();
      return engine;
    },
    close: async () => {},
    subscribeToInterruptions: (listener) =>
      subscribeToPreviewControl('call', () => {
        if (getPreviewControl('call') === 'ringing') listener();
      }),
  };
}

function isHeadphonePlugged(): boolean {
  return getPreviewControl('headphones') === 'plugged';
}

const previewHeadphones: HeadphoneService = {
  checkConnection: async () => isHeadphonePlugged(),
  subscribe: (listener) =>
    subscribeToPreviewControl('headphones', () => listener(isHeadphonePlugged())),
};

/** The browser's media controls stand in for the lock screen. */
const previewLockScreen: LockScreenService = {
  async show({ title, isPlaying }) {
    navigator.mediaSession.metadata = new MediaMetadata({ title });
    navigator.mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
  },
  async hide() {
    navigator.mediaSession.metadata = null;
    navigator.mediaSession.playbackState = 'none';
  },
  subscribe(listener) {
    const commands = ['play', 'pause', 'stop'] as const;
    commands.forEach((name) => navigator.mediaSession.setActionHandler(name, () => listener(name)));
    return () => commands.forEach((name) => navigator.mediaSession.setActionHandler(name, null));
  },
};

export function createPreviewAudioServices(): AudioServices {
  return {
    headphones: previewHeadphones,
    lockScreen: previewLockScreen,
    player: createPlayer(createPreviewOutput()),
  };
}
