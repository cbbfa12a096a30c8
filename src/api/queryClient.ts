import { QueryClient } from '@tanstack/react-query';

export const QUERY_KEYS = {
  feed: ['feed'],
  blockedMembers: ['blockedMembers'],
  /** The prefix of the three keys below. */
  admin: ['admin'],
  kpis: ['admin', 'kpis'],
  reportedPosts: ['admin', 'reportedPosts'],
  suspendedMembers: ['admin', 'suspendedMembers'],
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // A request fails once, within its timeout, and the screen offers Retry. It is never paused,
    // so nothing is sent later without the user knowing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
