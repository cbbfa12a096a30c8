import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_POST_LENGTH, measureTextLength } from '@/src/api/inputRules';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';
import { selectDraft, updateDraft } from '@/src/store/community/draftSlice';
import { spacing } from '@/src/theme';

import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { TonePlayer } from '../TonePlayer';

export function DraftEditor({ isLocked }: { isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { text, tone } = useAppSelector(selectDraft);
  const name = useAppSelector((state) => selectProfile(state)?.displayName);
  const excessLength = measureTextLength(text) - MAX_POST_LENGTH;

  return (
    <View style={styles.editor}>
      <TextField
        label={t('compose.textLabel')}
        placeholder={t('compose.placeholder')}
        hint={name === undefined ? t('compose.audience') : t('compose.audienceWithName', { name })}
        error={excessLength > 0 ? t('compose.tooLong', { count: excessLength }) : undefined}
        value={text}
        onChangeText={(newText) => dispatch(updateDraft({ text: newText }))}
        readOnly={isLocked}
        autoFocus={text === '' && tone === null}
        multiline
        style={styles.input}
      />
      {tone === null ? (
        <Button
          variant="secondary"
          icon="sine-wave"
          label={t('compose.attachTone')}
          isDisabled={isLocked}
          onPress={() => router.navigate('/attach-tone')}
        />
      ) : (
        <TonePlayer tone={tone}>
          <IconButton
            icon="close"
            label={t('compose.removeTone')}
            color="secondary"
            fill="surface"
            disabled={isLocked}
            onPress={() => dispatch(updateDraft({ tone: null }))}
          />
        </TonePlayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, gap: spacing.lg },
  /** Long text scrolls inside the field, so that its error and the tone stay in view. */
  input: { height: 200 },
});
