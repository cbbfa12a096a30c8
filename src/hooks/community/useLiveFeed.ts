import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { removePost } from '@/src/api/feed/feedData';
import { synchronizeFeed, updateFeed } from '@/src/api/feed/feedQuery';
import { subscribeToLiveEvents } from '@/src/api/subscribeToLiveEvents';
import type { Unsubscribe } from '@/src/services/subscription';
import { selectIsOffline } from '@/src/store/community/connectionSlice';
import { handleRejectedToken } from '@/src/store/community/signOutThunks';
import { selectIsForeground } from '@/src/store/lifecycleSlice';

import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector } from '../useStore';

import { useApi } from './useApi';

export interface LiveFeed {
  /** Posts that the server has announced. Some may have been loaded since. */
  announcedIds: string[];
  dismissIds: (postIds: string[]) => void;
}

/** Keeps the feed's socket open while the app is online and in the foreground. */
export function useLiveFeed(): LiveFeed {
  const api = useApi();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const { apiTransport, tokenStorage } = useServices();
  const isEnabled = useAppSelector((state) => selectIsForeground(state) && !selectIsOffline(state));
  const [announcedIds, setAnnouncedIds] = useState<string[]>([]);

  useEffect(() => {
    if (!isEnabled) return;

    function announceIds(postIds: string[]): void {
      setAnnouncedIds((ids) => [...new Set([...ids, ...postIds])]);
    }

    function subscribe(token: string | null): Unsubscribe | undefined {
      if (token === null) return undefined;
      return subscribeToLiveEvents(apiTransport, token, {
        onConnect() {
          setAnnouncedIds([]);
          // After a failure the loaded posts stay, and pull-to-refresh catches up.
          synchronizeFeed(queryClient, api).then(announceIds, () => undefined);
        },
        onEvent({ type, postId }) {
          if (type === 'created') return announceIds([postId]);
          setAnnouncedIds((ids) => ids.filter((id) => id !== postId));
          updateFeed(queryClient, removePost(postId));
        },
        onUnauthenticated: () => void dispatch(handleRejectedToken(token)),
      });
    }

    const subscription = tokenStorage.readToken().then(subscribe, () => undefined);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isEnabled, api, apiTransport, dispatch, queryClient, tokenStorage]);

  return {
    announcedIds,
    dismissIds: (postIds) => setAnnouncedIds((ids) => ids.filter((id) => !postIds.includes(id))),
  };
}
