import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';

import { MAX_FONT_SCALE, palette } from '@/src/theme';

/** A `TextInput` with the theme's keyboard, colors and text size limit. */
export function AppTextInput(props: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.muted}
      selectionColor={palette.accent}
      {...props}
    />
  );
}
