import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export interface Paging {
  status: 'idle' | 'loading' | 'failed' | 'complete';
  loadNextPage: () => void;
}

function getPagingStatus(query: UseInfiniteQueryResult): Paging['status'] {
  if (!query.hasNextPage) return 'complete';
  if (query.isFetching) return 'loading';
  return query.isFetchNextPageError ? 'failed' : 'idle';
}

export function getPaging(query: UseInfiniteQueryResult): Paging {
  return {
    status: getPagingStatus(query),
    loadNextPage() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
