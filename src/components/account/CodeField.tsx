import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '@/src/api/inputRules';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

interface CodeFieldProps {
  code: string;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
}

/** One cell for each digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeField({ code, errorMessage, onChangeText }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                errorMessage !== null && styles.invalidCell,
                isFocused && index === code.length && styles.activeCell,
              ]}
            >
              <AppText variant="value" maxFontSizeMultiplier={1.4} style={styles.digit}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('signIn.code.label')}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance="dark"
          selectionColor={palette.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color="error" isCentered>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.raised,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  activeCell: { borderColor: palette.accent },
  invalidCell: { borderColor: palette.error },
  digit: { fontSize: 26, lineHeight: 34 },
  /** iOS sends no touches to a view whose opacity is below 0.01. */
  input: { opacity: 0.02, color: palette.transparent, outlineStyle: 'solid', outlineWidth: 0 },
});
