import type { StartAppListening, StoreDependencies } from '../types';

export function registerPlaybackListeners(
  _startListening: StartAppListening,
  _dependencies: StoreDependencies,
): void {}
