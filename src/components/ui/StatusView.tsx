import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import type { IconName } from './Icon';
import { StatusFigure } from './StatusFigure';

interface StatusViewProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, denied or failed state: a figure, one sentence and one action. It fills its parent. */
export function StatusView({ icon, title, message, action }: StatusViewProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <StatusFigure icon={icon} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {action !== undefined && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 200, maxWidth: '100%' },
});
