import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, palette, radius } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: PaletteColor;
  fill?: PaletteColor;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  fill = 'transparent',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, { backgroundColor: palette[fill] }, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
