import { useTranslation } from 'react-i18next';

import type { ConfirmationRequest } from '@/src/services/dialogs';

import { useServices } from './useServices';

type ConfirmationOptions = Pick<ConfirmationRequest, 'title' | 'message'> &
  Partial<ConfirmationRequest>;

/** Returns a function that shows the system's confirmation dialog, by default for a deletion. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (options) =>
    dialogs.requestConfirmation({
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
      ...options,
    });
}
