import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import { useRepeatingPress } from '@/src/hooks/useRepeatingPress';
import { useServices } from '@/src/hooks/useServices';
import { spacing } from '@/src/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  unit: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A large integer between buttons that repeat while held. */
export function Stepper({ label, unit, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatNumber } = useFormatters();

  function changeValue(step: number): void {
    if (value + step < min || value + step > max) return;
    haptics.playPattern('selection');
    onChange(value + step);
    AccessibilityInfo.announceForAccessibility(`${formatNumber(value + step)} ${unit}`);
  }

  const decreaseHandlers = useRepeatingPress(() => changeValue(-1));
  const increaseHandlers = useRepeatingPress(() => changeValue(1));

  // At a limit the button only looks disabled: a disabled Pressable would miss its release event.
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { name: label })}
        color={value > min ? 'accent' : 'inactive'}
        fill="raised"
        style={styles.button}
        {...decreaseHandlers}
      />
      <View accessible aria-label={`${label}: ${formatNumber(value)} ${unit}`}>
        <AppText variant="readout" isCentered>
          {formatNumber(value)}
        </AppText>
        <AppText variant="label" color="muted" isCentered>
          {unit}
        </AppText>
      </View>
      <IconButton
        icon="plus"
        label={t('common.increase', { name: label })}
        color={value < max ? 'accent' : 'inactive'}
        fill="raised"
        style={styles.button}
        {...increaseHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  button: { width: 56, height: 56 },
});
