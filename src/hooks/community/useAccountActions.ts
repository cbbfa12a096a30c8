import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/src/store/community/accountThunks';
import { signOut } from '@/src/store/community/signOutThunks';

import { useConfirmation } from '../useConfirmation';
import { useAppDispatch } from '../useStore';

import { useApiAction } from './useApiAction';

export interface AccountActions {
  isDeleting: boolean;
  requestSignOut: () => Promise<void>;
  requestDeletion: () => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { isPending, runAction } = useApiAction();

  return {
    isDeleting: isPending,

    async requestSignOut() {
      const isConfirmed = await requestConfirmation({
        title: t('account.signOut.title'),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
      });
      if (isConfirmed) await dispatch(signOut());
    },

    requestDeletion: () =>
      runAction({
        confirmation: { title: t('account.delete.title'), message: t('account.delete.message') },
        execute: () => dispatch(deleteAccount()),
        successKey: 'account.delete.done',
      }),
  };
}
