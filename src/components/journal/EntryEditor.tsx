import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useShareToCommunity } from '@/src/hooks/community/useShareToCommunity';
import { useDiscardConfirmation } from '@/src/hooks/journal/useDiscardConfirmation';
import { useEntryActions } from '@/src/hooks/journal/useEntryActions';
import { useEntryDraft } from '@/src/hooks/journal/useEntryDraft';
import { formatShareText, validateFields } from '@/src/store/journal/entry';

import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

import { EntryForm } from './EntryForm';

export function EntryEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useShareToCommunity();
  const draft = useEntryDraft(id);
  const { initialEntry, fields, hasChanges } = draft;
  const { isSaving, hasEmptyError, saveAndClose, deleteAndClose } = useEntryActions(id, fields);
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isBodyExpanded = isBodyFocused && isKeyboardVisible;
  const postText = formatShareText(fields);
  useDiscardConfirmation(id, hasChanges);

  const entryButtons = initialEntry && (
    <View style={styles.buttons}>
      <IconButton
        icon="share-variant-outline"
        label={t('journal.share')}
        disabled={postText === ''}
        onPress={() => shareText(postText, fields.toneId)}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('journal.delete.action')}
        onPress={deleteAndClose}
      />
    </View>
  );
  const doneButton = (
    <IconButton
      icon="check"
      label={t('common.done')}
      color="onAccent"
      fill="accent"
      onPress={() => Keyboard.dismiss()}
    />
  );
  const saveButton = (
    <Button
      label={t('common.save')}
      isBusy={isSaving}
      isDisabled={validateFields(fields) === 'tooLong'}
      onPress={saveAndClose}
    />
  );

  return (
    <Screen
      title={t(initialEntry ? 'journal.entry' : 'journal.newEntry')}
      headerRight={isBodyExpanded ? doneButton : entryButtons}
      footer={isBodyExpanded ? undefined : saveButton}
    >
      <EntryForm
        id={id}
        draft={draft}
        hasEmptyError={hasEmptyError}
        isBodyExpanded={isBodyExpanded}
        onBodyFocusChange={setIsBodyFocused}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
