import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { BUTTON_HEIGHT, palette, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** Without it, the row only shows its value. */
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  label,
  value,
  onPress,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const accessibleLabel = value === undefined ? label : `${label}: ${value}`;
  const content = (
    <>
      <Icon name={icon} size={20} color={isDestructive ? 'error' : 'accent'} />
      <View style={styles.text}>
        <AppText color={isDestructive ? 'error' : 'text'} style={styles.wrappingText}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="secondary" style={styles.wrappingText}>
            {value}
          </AppText>
        )}
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible aria-label={accessibleLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} aria-label={accessibleLabel} style={styles.row}>
      {content}
      {!isDestructive && <Icon name="chevron-right" size={20} color="muted" />}
    </Touchable>
  );
}

interface SwitchRowProps {
  icon: IconName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="accent" />
      <View aria-hidden style={styles.text}>
        <AppText style={styles.wrappingText}>{label}</AppText>
      </View>
      {/* Switch passes `aria-label` to the native view unconverted, which ignores it. */}
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        thumbColor={palette.text}
        trackColor={{ false: palette.inactive, true: palette.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { maxWidth: '100%' },
});
