import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, palette, radius, spacing } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill: PaletteColor; content: PaletteColor }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'raised', content: 'text' },
  destructive: { fill: 'errorSurface', content: 'error' },
  plain: { fill: 'transparent', content: 'accent' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: palette[fill] }]}
    >
      {isBusy && <ActivityIndicator color={palette[content]} />}
      {!isBusy && icon !== undefined && <Icon name={icon} size={20} color={content} />}
      <AppText variant="button" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
