import type { Waveform } from '@/src/data/waveforms';

import type { IconName } from '../ui/Icon';

export const WAVEFORM_ICONS: Record<Waveform, IconName> = {
  sine: 'sine-wave',
  square: 'square-wave',
  triangle: 'triangle-wave',
};
