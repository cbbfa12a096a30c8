import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isConnectionError } from '@/src/api/ApiError';
import { prependPost } from '@/src/api/feed/feedData';
import { updateFeed } from '@/src/api/feed/feedQuery';
import { publishDraft } from '@/src/store/community/publishDraft';
import { showToast } from '@/src/store/toastSlice';

import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

import { useErrorTranslator } from './useErrorTranslator';

export interface Publishing {
  isPending: boolean;
  /** Why the draft is still here after the last attempt. */
  failureMessage: string | null;
  /** Publishes the draft and shows the feed. */
  publish: () => void;
}

export function usePublishing(): Publishing {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const translateError = useErrorTranslator();

  const { isPending, error, data, mutate } = useMutation({
    mutationFn: () => dispatch(publishDraft()),
    onSuccess({ post, isEarlierVersion }) {
      if (post.status === 'visible') updateFeed(queryClient, prependPost(post));
      if (isEarlierVersion) return;
      haptics.playPattern('success');
      dispatch(showToast({ kind: 'success', messageKey: 'compose.published' }));
    },
  });

  function getFailureMessage(): string | null {
    if (data?.isEarlierVersion) return t('compose.earlierVersionPublished');
    if (isConnectionError(error)) return t('compose.noResponse');
    // A 401 has its own toast, and no longer applies once the member has signed in again.
    return error === null || hasErrorCode(error, 'unauthenticated') ? null : translateError(error);
  }

  return {
    isPending,
    failureMessage: getFailureMessage(),
    publish: () =>
      mutate(undefined, {
        onSuccess({ isEarlierVersion }) {
          if (!isEarlierVersion) router.dismissTo('/community');
        },
      }),
  };
}
