import { useTranslation } from 'react-i18next';

import { deleteLocalData } from '@/src/store/persistence/storageThunks';
import { showToast } from '@/src/store/toastSlice';

import { useConfirmation } from '../useConfirmation';
import { useAppDispatch } from '../useStore';

/** Returns a function that asks for confirmation, deletes all local data and reports the result. */
export function useDeleteLocalData(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteData.title'),
      message: t('settings.deleteData.message'),
    });
    if (!isConfirmed) return;
    try {
      await dispatch(deleteLocalData());
      dispatch(showToast({ kind: 'success', messageKey: 'settings.deleteData.done' }));
    } catch {
      dispatch(showToast({ kind: 'error', messageKey: 'settings.deleteData.failed' }));
    }
  };
}
