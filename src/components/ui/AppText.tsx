import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, palette, typography } from '@/src/theme';
import type { PaletteColor, TextVariant } from '@/src/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: PaletteColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const maxFontScale = MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE;
  return (
    <Text
      // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
      allowFontScaling={maxFontScale > 1}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
