import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ReportedPost } from '@/src/api/generated';
import { QUERY_KEYS } from '@/src/api/queryClient';

import { useApi } from './useApi';
import { useApiAction } from './useApiAction';
import type { ApiAction } from './useApiAction';
import { useFeedCommands } from './useFeedCommands';

export interface Moderation {
  isPending: boolean;
  removePost: (post: ReportedPost) => void;
  restorePost: (post: ReportedPost) => void;
  suspendAuthor: (post: ReportedPost) => void;
}

export function useModeration(): Moderation {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { applyDeletion, reloadFeed, removeAuthor } = useFeedCommands();
  const { isPending, runAction } = useApiAction();

  /** Reloads the dashboard after a failure too, because another admin may have acted first. */
  function runModeration(action: ApiAction): void {
    const reloadDashboard = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.admin });
    void runAction({ ...action, execute: () => action.execute().finally(reloadDashboard) });
  }

  return {
    isPending,

    removePost: ({ id }) =>
      runModeration({
        confirmation: {
          title: t('admin.remove.title'),
          message: t('community.delete.message'),
          confirmLabel: t('admin.remove.action'),
        },
        execute: () => applyDeletion(id, api.removePost(id)),
        successKey: 'admin.remove.done',
      }),

    restorePost: ({ id }) =>
      runModeration({
        execute: () => api.restorePost(id).then(reloadFeed),
        successKey: 'admin.restore.done',
      }),

    suspendAuthor: ({ authorUid, authorName }) =>
      runModeration({
        confirmation: {
          title: t('admin.suspend.title', { name: authorName }),
          message: t('admin.suspend.message'),
          confirmLabel: t('admin.suspend.action'),
        },
        execute: () => api.suspendMember(authorUid).then(() => removeAuthor(authorUid)),
        successKey: 'admin.suspend.done',
      }),
  };
}
