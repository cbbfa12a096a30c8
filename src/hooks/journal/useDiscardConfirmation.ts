import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { selectDraftById } from '@/src/store/journal/journalSlices';
import { discardDraft } from '@/src/store/journal/journalThunks';

import { useConfirmation } from '../useConfirmation';
import { useAppStore } from '../useStore';

/**
 * Asks before the focused screen is removed: by the header, Android's back or iOS's swipe.
 * A covered screen closes without a question and keeps its draft, as after publishing a shared entry.
 */
export function useDiscardConfirmation(id: string, hasChanges: boolean): void {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasChanges && isFocused, async ({ data }) => {
    // Saving and deleting remove the draft and can close the screen before `hasChanges` renders.
    if (!selectDraftById(store.getState(), id)) return navigation.dispatch(data.action);

    const isConfirmed = await requestConfirmation({
      title: t('journal.discard.title'),
      message: t('journal.discard.message'),
      confirmLabel: t('journal.discard.action'),
      cancelLabel: t('journal.discard.keep'),
    });
    if (!isConfirmed) return;
    store.dispatch(discardDraft(id));
    navigation.dispatch(data.action);
  });
}
