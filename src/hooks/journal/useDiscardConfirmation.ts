import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { discardDraft } from '@/src/store/journal/journalThunks';

import { useConfirmation } from '../useConfirmation';
import { useAppDispatch } from '../useStore';

/** Asks before the screen is removed by any means: the header, Android's back or iOS's swipe. */
export function useDiscardConfirmation(id: string, hasChanges: boolean): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('journal.discard.title'),
      message: t('journal.discard.message'),
      confirmLabel: t('journal.discard.action'),
      cancelLabel: t('journal.discard.keep'),
    });
    if (!isConfirmed) return;
    dispatch(discardDraft(id));
    navigation.dispatch(data.action);
  });
}
