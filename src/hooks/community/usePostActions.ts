import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { patchPost, removePost } from '@/src/api/feed/feedData';
import { updateFeed } from '@/src/api/feed/feedQuery';
import type { FeedPost } from '@/src/api/generated';
import { QUERY_KEYS } from '@/src/api/queryClient';

import { useServices } from '../useServices';

import { useApi } from './useApi';
import { useApiAction } from './useApiAction';
import { useFeedCommands } from './useFeedCommands';

export interface PostActions {
  isPending: boolean;
  copyText: (post: FeedPost) => void;
  reportPost: (post: FeedPost) => void;
  blockAuthor: (post: FeedPost) => void;
  deletePost: (post: FeedPost) => void;
}

export function usePostActions(onSettled?: () => void): PostActions {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { clipboard } = useServices();
  const { applyDeletion, removeAuthor } = useFeedCommands();
  const { isPending, runAction } = useApiAction(onSettled);

  return {
    isPending,

    copyText: ({ text }) =>
      runAction({
        execute: async () => void (await clipboard.writeText(text)),
        successKey: 'community.copy.done',
      }),

    reportPost: ({ id }) =>
      runAction({
        confirmation: {
          title: t('community.report.title'),
          message: t('community.report.message'),
          confirmLabel: t('community.report.confirm'),
        },
        async execute() {
          const { status, reportCount } = await api.reportPost(id);
          const markReported = patchPost(id, { reportCount, reportedByMe: true });
          updateFeed(queryClient, status === 'hidden' ? removePost(id) : markReported);
        },
        successKey: 'community.report.done',
      }),

    blockAuthor: ({ authorUid, authorName }) =>
      runAction({
        confirmation: {
          title: t('community.block.title', { name: authorName }),
          message: t('community.block.message'),
          confirmLabel: t('community.block.confirm'),
        },
        async execute() {
          await api.blockMember(authorUid);
          removeAuthor(authorUid);
          queryClient.removeQueries({ queryKey: QUERY_KEYS.blockedMembers });
        },
        successKey: 'community.block.done',
      }),

    deletePost: ({ id }) =>
      runAction({
        confirmation: {
          title: t('community.delete.title'),
          message: t('community.delete.message'),
        },
        execute: () => applyDeletion(id, api.deletePost(id)),
        successKey: 'community.delete.done',
      }),
  };
}
