import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useGoBack } from '@/src/hooks/useGoBack';
import { spacing } from '@/src/theme';

import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { StatusFigure } from '../ui/StatusFigure';

/** On a shorter screen, and above the keyboard, the figure would push the field out of view. */
const MIN_WINDOW_HEIGHT_FOR_FIGURE = 700;

interface SignInStepProps {
  icon: IconName;
  heading: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** The frame of each step of signing in. */
export function SignInStep({
  icon,
  heading,
  message,
  footer,
  children,
}: SignInStepProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Screen
      title={t('signIn.title')}
      layout="padded"
      headerLeft={<IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      footer={footer}
    >
      <View style={styles.introduction}>
        {height >= MIN_WINDOW_HEIGHT_FOR_FIGURE && !isKeyboardVisible && (
          <View style={styles.figure}>
            <StatusFigure icon={icon} />
          </View>
        )}
        <AppText role="heading" variant="title" isCentered>
          {heading}
        </AppText>
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
  figure: { alignItems: 'center', paddingBottom: spacing.lg },
});
