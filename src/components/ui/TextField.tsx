import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput, TextInputProps } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { BUTTON_HEIGHT, palette, radius, spacing, typography } from '@/src/theme';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the field, unless there is an error. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
      />
      {message !== undefined && (
        <AppText
          role={hasError ? 'alert' : undefined}
          variant="caption"
          color={hasError ? 'error' : 'muted'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.raised,
    borderRadius: radius.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: palette.surface,
    color: palette.text,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
  },
  multiline: { minHeight: 140, lineHeight: 23, textAlignVertical: 'top' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.error },
});
