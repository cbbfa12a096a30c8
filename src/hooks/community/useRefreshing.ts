import { useState } from 'react';

export interface Refreshing {
  /** True only for a refresh that the user has requested, which the list shows with a spinner. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** The query that `refetch` runs reports its own failure. */
export function useRefreshing(refetch: () => Promise<unknown>): Refreshing {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    refresh() {
      const stopRefreshing = (): void => setIsRefreshing(false);
      setIsRefreshing(true);
      refetch().then(stopRefreshing, stopRefreshing);
    },
  };
}
