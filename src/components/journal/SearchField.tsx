import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  fontFamily,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  palette,
  radius,
  SCREEN_PADDING,
  spacing,
} from '@/src/theme';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={t('journal.search.label')}
        placeholder={t('journal.search.label')}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('journal.search.clear')}
          color="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_PADDING,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palette.text,
    fontFamily: fontFamily.regular,
    fontSize: 16,
  },
});
