import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Kpis, ReportedPost } from '@/src/api/generated';
import { QUERY_KEYS } from '@/src/api/queryClient';

import { getPaging } from './getPaging';
import type { Paging } from './getPaging';
import { useApi } from './useApi';
import { useRefreshing } from './useRefreshing';
import type { Refreshing } from './useRefreshing';

export interface Dashboard extends Refreshing {
  /** Both are undefined until they have loaded. */
  kpis: Kpis | undefined;
  reportedPosts: ReportedPost[] | undefined;
  error: Error | null;
  paging: Paging;
}

export function useDashboard(): Dashboard {
  const api = useApi();
  const queryClient = useQueryClient();
  const kpisQuery = useQuery({ queryKey: QUERY_KEYS.kpis, queryFn: api.getKpis });
  const postsQuery = useInfiniteQuery({
    queryKey: QUERY_KEYS.reportedPosts,
    queryFn: ({ pageParam }) => api.listReportedPosts(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const refreshing = useRefreshing(() =>
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.admin }),
  );

  return {
    ...refreshing,
    kpis: kpisQuery.data,
    reportedPosts: postsQuery.data?.pages.flatMap((page) => page.posts),
    error: kpisQuery.error ?? (postsQuery.isFetchNextPageError ? null : postsQuery.error),
    paging: getPaging(postsQuery),
  };
}
