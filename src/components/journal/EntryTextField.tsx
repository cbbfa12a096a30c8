import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, palette, SCREEN_PADDING, spacing, typography } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import type { TextFieldProps } from '../ui/TextField';

/**
 * A borderless field. With `multiline` it takes the height left over and scrolls inside it, so the
 * platform keeps the caret visible however long the text is.
 */
export function EntryTextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { multiline } = inputProps;
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={[styles.field, multiline && styles.growing]}>
      <AppText
        aria-hidden
        variant="overline"
        color={error ? 'error' : 'muted'}
        style={styles.inset}
      >
        {label}
      </AppText>
      <View style={multiline && styles.bodyArea}>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          style={[styles.input, styles.inset, multiline ? styles.bodyInput : styles.titleInput]}
        />
      </View>
      {message !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'warning'}
          style={[styles.inset, styles.message]}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: palette.hairline },
  growing: { flexGrow: 1 },
  inset: { paddingHorizontal: SCREEN_PADDING },
  input: {
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palette.text,
  },
  titleInput: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    fontFamily: typography.heading.fontFamily,
    fontSize: 20,
  },
  bodyArea: { flexGrow: 1, minHeight: 88 },
  // Positioned absolutely, so that the text's length does not size the area.
  bodyInput: {
    position: 'absolute',
    inset: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  message: { paddingVertical: spacing.sm },
});
