import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { palette } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 22, color = 'secondary' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
