import type { StartAppListening, StoreDependencies } from '../types';

export function registerSessionListeners(
  _startListening: StartAppListening,
  _dependencies: StoreDependencies,
): void {}
