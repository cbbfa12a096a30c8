import type { MicrophoneService } from '@/src/services/microphone';

import {
  getPreviewControl,
  setPreviewControl,
  subscribeToPreviewControl,
} from '../previewControls';

import { generatePreviewSignal } from './previewSignals';
import { startBrowserStream } from './startBrowserStream';
import { startSyntheticStream } from './startSyntheticStream';

async function checkPermission(): Promise<boolean> {
  if (getPreviewControl('microphone') === 'denied') return false;
  if (getPreviewControl('signal') !== 'real') return true;
  // While the state is "prompt", getUserMedia asks when the stream starts.
  return (await navigator.permissions.query({ name: 'microphone' })).state !== 'denied';
}

function dispatchVisibilityChange(visibilityState: DocumentVisibilityState): void {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
}

/** Hides and shows the page as a visit to the system settings would, so the app checks again. */
function simulateReturnToApp(): void {
  dispatchVisibilityChange('hidden');
  setTimeout(() => dispatchVisibilityChange('visible'), 100);
}

export function createPreviewMicrophone(): MicrophoneService {
  let stopStream: (() => void) | undefined;
  subscribeToPreviewControl('microphone', simulateReturnToApp);

  return {
    checkPermission,
    requestPermission: checkPermission,
    openSystemSettings: async () => setPreviewControl('microphone', 'granted'),
    async start(options) {
      if (getPreviewControl('microphone') === 'failing') {
        throw new Error('The microphone control is "failing"');
      }
      const signalName = getPreviewControl('signal');
      stopStream =
        signalName === 'real'
          ? await startBrowserStream(options)
          : startSyntheticStream(generatePreviewSignal(signalName, options.sampleRate), options);
    },
    async stop() {
      stopStream?.();
      stopStream = undefined;
    },
    subscribeToInputChanges: (listener) => subscribeToPreviewControl('signal', listener),
  };
}
