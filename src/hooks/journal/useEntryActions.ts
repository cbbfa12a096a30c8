import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { validateFields } from '@/src/store/journal/entry';
import type { EntryFields } from '@/src/store/journal/entry';
import { deleteEntry, saveEntry } from '@/src/store/journal/journalThunks';
import { showToast } from '@/src/store/toastSlice';

import { useConfirmation } from '../useConfirmation';
import { useGoBack } from '../useGoBack';
import { useAppDispatch } from '../useStore';

export interface EntryActions {
  isSaving: boolean;
  /** True after an attempt to save an empty entry, until it has content. */
  hasEmptyError: boolean;
  /** Closes the editor once the entry is in storage. */
  saveAndClose: () => Promise<void>;
  /** Asks first. */
  deleteAndClose: () => Promise<void>;
}

export function useEntryActions(id: string, fields: EntryFields): EntryActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const [isSaving, setIsSaving] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const validationError = validateFields(fields);

  return {
    isSaving,
    hasEmptyError: wasSubmitted && validationError === 'empty',
    async saveAndClose() {
      setWasSubmitted(true);
      if (validationError !== null) return;
      setIsSaving(true);
      const isWritten = await dispatch(saveEntry(id, fields));
      setIsSaving(false);
      if (!isWritten) return;
      dispatch(showToast({ kind: 'success', messageKey: 'journal.saved' }));
      goBack();
    },
    async deleteAndClose() {
      const isConfirmed = await requestConfirmation({
        title: t('journal.delete.title'),
        message: t('journal.delete.message'),
      });
      if (!isConfirmed) return;
      const isDeleted = await dispatch(deleteEntry(id));
      if (isDeleted) dispatch(showToast({ kind: 'success', messageKey: 'journal.deleted' }));
      goBack();
    },
  };
}
