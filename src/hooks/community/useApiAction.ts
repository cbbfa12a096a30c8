import { useMutation } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';

import { showApiError } from '@/src/store/community/accountThunks';
import { showToast } from '@/src/store/toastSlice';

import { useConfirmation } from '../useConfirmation';
import { useAppDispatch } from '../useStore';

export interface ApiAction {
  confirmation?: Parameters<ReturnType<typeof useConfirmation>>[0];
  /** Sends the request and updates the cached data. */
  execute: () => Promise<void>;
  successKey: ParseKeys;
}

export interface ApiActionRunner {
  isPending: boolean;
  runAction: (action: ApiAction) => Promise<void>;
}

/**
 * Confirms an action, executes it and shows its outcome in a toast.
 * `onSettled` follows either outcome, unless the calling component has unmounted.
 */
export function useApiAction(onSettled?: () => void): ApiActionRunner {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { isPending, mutate } = useMutation({
    mutationFn: (action: ApiAction) => action.execute(),
    onSuccess: (_result, { successKey }) =>
      dispatch(showToast({ kind: 'success', messageKey: successKey })),
    onError: (error) => dispatch(showApiError(error)),
  });

  return {
    isPending,
    async runAction(action) {
      if (action.confirmation && !(await requestConfirmation(action.confirmation))) return;
      mutate(action, { onSettled: () => onSettled?.() });
    },
  };
}
