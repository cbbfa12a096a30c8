import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Member } from '@/src/api/generated';
import { QUERY_KEYS } from '@/src/api/queryClient';

import { useApi } from './useApi';
import { useApiAction } from './useApiAction';
import { useFeedCommands } from './useFeedCommands';

/** A block hides an author from one member, and a suspension from everyone. */
export type Restriction = 'blocked' | 'suspended';

const OPERATIONS = {
  blocked: {
    queryKey: QUERY_KEYS.blockedMembers,
    affectedQueryKey: QUERY_KEYS.blockedMembers,
    list: 'listBlockedMembers',
    revoke: 'unblockMember',
  },
  suspended: {
    queryKey: QUERY_KEYS.suspendedMembers,
    affectedQueryKey: QUERY_KEYS.admin,
    list: 'listSuspendedMembers',
    revoke: 'unsuspendMember',
  },
} as const;

export interface RestrictedMembers {
  /** Undefined until loaded. */
  members: Member[] | undefined;
  error: Error | null;
  isPending: boolean;
  retry: () => void;
  revokeRestriction: (uid: string) => void;
}

export function useRestrictedMembers(restriction: Restriction): RestrictedMembers {
  const api = useApi();
  const queryClient = useQueryClient();
  const { reloadFeed } = useFeedCommands();
  const { isPending, runAction } = useApiAction();
  const { queryKey, affectedQueryKey, list, revoke } = OPERATIONS[restriction];
  const { data, error, refetch } = useQuery({ queryKey, queryFn: api[list] });

  return {
    members: data?.members,
    error,
    isPending,
    retry: () => void refetch(),
    revokeRestriction: (uid) =>
      runAction({
        async execute() {
          await api[revoke](uid);
          reloadFeed();
          await queryClient.invalidateQueries({ queryKey: affectedQueryKey });
        },
        successKey: `members.${restriction}.done`,
      }),
  };
}
