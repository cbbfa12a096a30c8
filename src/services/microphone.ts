import type { Unsubscribe } from './subscription';

export interface MicrophoneStreamOptions {
  sampleRate: number;
  frameLength: number;
  /** Receives consecutive mono frames. `frame` is valid only during the call. */
  onFrame: (frame: Float32Array) => void;
  /** Reports a failure of a stream that had started. */
  onError: (error: Error) => void;
}

export interface MicrophoneService {
  /** Resolves whether access is granted, without showing the system prompt. */
  checkPermission: () => Promise<boolean>;
  /** Resolves whether access is granted. Shows the system prompt if the system still allows it. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Rejects if the stream cannot start. The caller serializes `start` and `stop`. */
  start: (options: MicrophoneStreamOptions) => Promise<void>;
  /** Does nothing if no stream is running. */
  stop: () => Promise<void>;
  /** Reports events that require a stream restart: an input device change or the end of a call. */
  subscribeToInputChanges: (listener: () => void) => Unsubscribe;
}
