import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsScreenActive } from '../useIsScreenActive';
import { useScreenWakeLock } from '../useScreenWakeLock';
import { useServices } from '../useServices';

import { openMicrophoneStream } from './openMicrophoneStream';

export type MicrophoneStatus = 'starting' | 'listening' | 'denied' | 'failed';

export interface MicrophoneControl {
  status: MicrophoneStatus;
  retry: () => void;
  openSystemSettings: () => void;
}

interface MicrophoneOptions {
  sampleRate: number;
  /** Receives consecutive frames of `FRAME_SIZE` samples. `frame` is valid only during the call. */
  onFrame: (frame: Float32Array) => void;
}

/** Listens while the calling screen is focused and the app is in the foreground. */
export function useMicrophoneFrames({ sampleRate, onFrame }: MicrophoneOptions): MicrophoneControl {
  const { microphone } = useServices();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<MicrophoneStatus>('starting');
  const [retryCount, setRetryCount] = useState(0);
  const permissionRequestRef = useRef<Promise<boolean> | null>(null);
  const handleFrame = useEffectEvent(onFrame);

  useScreenWakeLock(isScreenActive && status === 'listening');

  useEffect(() => {
    if (!isScreenActive) return;
    let isCancelled = false;
    let closeStream: (() => void) | undefined;

    // Android's prompt sends the app to the background, so a second request on return would loop.
    async function ensurePermission(): Promise<boolean> {
      if (await microphone.checkPermission()) return true;
      permissionRequestRef.current ??= microphone.requestPermission();
      await permissionRequestRef.current;
      return microphone.checkPermission();
    }

    async function startListening(): Promise<void> {
      const isGranted = await ensurePermission();
      if (isCancelled) return;
      if (!isGranted) return setStatus('denied');
      closeStream = openMicrophoneStream({
        microphone,
        sampleRate,
        onFrame: (frame) => handleFrame(frame),
        onStatusChange: setStatus,
      });
    }

    startListening().catch(() => setStatus('failed'));
    return () => {
      isCancelled = true;
      closeStream?.();
    };
  }, [isScreenActive, microphone, sampleRate, retryCount]);

  return {
    status,
    retry() {
      permissionRequestRef.current = null;
      setStatus('starting');
      setRetryCount(retryCount + 1);
    },
    openSystemSettings: () => void microphone.openSystemSettings(),
  };
}
