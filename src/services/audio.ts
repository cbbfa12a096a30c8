import type { Player } from '@/src/audio/createPlayer';

import type { Unsubscribe } from './subscription';

export interface HeadphoneService {
  checkConnection: () => Promise<boolean>;
  /** Reports the state after each change of the output devices, also in the background. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export type LockScreenCommand = 'play' | 'pause' | 'stop';

export interface LockScreenInfo {
  title: string;
  isPlaying: boolean;
  durationSec: number;
  elapsedSec: number;
}

/** The system's media controls. On Android they also hold the foreground service. */
export interface LockScreenService {
  /** Shows the controls, or updates them. */
  show: (info: LockScreenInfo) => Promise<void>;
  hide: () => Promise<void>;
  subscribe: (listener: (command: LockScreenCommand) => void) => Unsubscribe;
}

export interface AudioServices {
  headphones: HeadphoneService;
  lockScreen: LockScreenService;
  player: Player;
}
