import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LANGUAGE_NAMES } from '@/src/data/languages';
import { useFormatters } from '@/src/hooks/useFormatters';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const languageName = LANGUAGE_NAMES[useFormatters().language];
  // The native header has a fixed height, which limits the text size. iOS draws the capsule.
  return (
    <Touchable
      aria-label={t('home.changeLanguage', { language: languageName })}
      onPress={() => router.navigate('/language')}
      style={styles.button}
    >
      <Icon name="translate" size={18} color="accent" />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {languageName}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
});
