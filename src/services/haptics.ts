export type HapticPattern = 'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'warning';

export interface HapticService {
  playPattern: (pattern: HapticPattern) => void;
}
