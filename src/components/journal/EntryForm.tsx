import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';

import type { EntryDraft } from '@/src/hooks/journal/useEntryDraft';
import { useLengthMessage } from '@/src/hooks/journal/useLengthMessage';
import { useFormatters } from '@/src/hooks/useFormatters';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/src/store/journal/entry';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

import { EntryLinkCells } from './EntryLinkCells';
import { EntryTextField } from './EntryTextField';
import { MoodPicker } from './MoodPicker';

const MIN_BODY_HEIGHT = 170;

interface EntryFormProps {
  id: string;
  draft: EntryDraft;
  hasEmptyError: boolean;
  /** Hides everything but the body, which then fills the space above the keyboard. */
  isBodyExpanded: boolean;
  onBodyFocusChange: (isFocused: boolean) => void;
}

export function EntryForm({
  id,
  draft,
  hasEmptyError,
  isBodyExpanded,
  onBodyFocusChange,
}: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { initialEntry, fields, updateFields } = draft;
  const bodyRef = useRef<TextInput>(null);
  const [wasRestored] = useState(draft.hasChanges);
  const titleMessage = useLengthMessage(fields.title, MAX_TITLE_LENGTH);
  const bodyMessage = useLengthMessage(fields.body, MAX_BODY_LENGTH);

  return (
    <>
      <View style={isBodyExpanded && styles.hidden}>
        {initialEntry && (
          <AppText variant="caption" color="secondary" style={styles.preamble}>
            {formatDateTime(initialEntry.createdAt)}
          </AppText>
        )}
        {wasRestored && (
          <View style={styles.preamble}>
            <Notice kind="info" icon="history" message={t('journal.draft.restored')} />
          </View>
        )}
        <EntryTextField
          label={t('journal.fields.title')}
          placeholder={t('journal.fields.titlePlaceholder')}
          value={fields.title}
          onChangeText={(title) => updateFields({ title })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyRef.current?.focus()}
          hint={titleMessage.hint}
          error={hasEmptyError ? t('journal.errors.empty') : titleMessage.error}
        />
      </View>
      <View style={[styles.body, !isBodyExpanded && { minHeight: MIN_BODY_HEIGHT }]}>
        <EntryTextField
          ref={bodyRef}
          multiline
          label={t('journal.fields.body')}
          placeholder={t('journal.fields.bodyPlaceholder')}
          value={fields.body}
          onChangeText={(body) => updateFields({ body })}
          onFocus={() => onBodyFocusChange(true)}
          onBlur={() => onBodyFocusChange(false)}
          {...bodyMessage}
        />
      </View>
      <View style={isBodyExpanded && styles.hidden}>
        <MoodPicker value={fields.mood} onChange={(mood) => updateFields({ mood })} />
        <EntryLinkCells id={id} toneId={fields.toneId} sessionId={fields.sessionId} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  preamble: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.md },
  body: { flexGrow: 1 },
});
