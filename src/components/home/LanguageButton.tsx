import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES } from '@/src/data/languages';
import { useFormatters } from '@/src/hooks/useFormatters';
import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const languageName = LANGUAGE_NAMES[useFormatters().language];
  // The native header has a fixed height, which limits the text size.
  return (
    <Touchable
      aria-label={t('home.changeLanguage', { language: languageName })}
      onPress={() => router.navigate('/language')}
      style={styles.touchArea}
    >
      <View style={styles.pill}>
        <Icon name="translate" size={16} color="accent" />
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
          {languageName}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
});
