import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, typography } from '@/src/theme';

import { AppText } from './AppText';
import type { AppTextProps } from './AppText';

/**
 * iOS shrinks the font until the line fits its box. Shrinking leaves a fixed line height as it is,
 * so a box that layout rounds to 21.99998 points would reduce the font to 4 points.
 */
const ROUNDING_MARGIN = 0.5;

/** A monospaced value on one line, whose font shrinks to fit the width. */
export function FittedValue({ style, ...textProps }: Omit<AppTextProps, 'variant'>): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const minHeight = typography.value.lineHeight * fontScale + ROUNDING_MARGIN;
  return (
    <AppText
      variant="value"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      style={[{ minHeight }, style]}
    />
  );
}
