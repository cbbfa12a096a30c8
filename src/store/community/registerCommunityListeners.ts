import type { StartAppListening, StoreDependencies } from '../types';

export function registerCommunityListeners(
  _startListening: StartAppListening,
  _dependencies: StoreDependencies,
): void {}
