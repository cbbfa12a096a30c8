import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { createQueryClient } from '@/src/api/queryClient';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';

/** Provides the cache of server data, and empties it on sign-out. */
export function CommunityProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const isSignedIn = useAppSelector((state) => selectProfile(state) !== null);

  useEffect(() => {
    if (!isSignedIn) queryClient.clear();
  }, [isSignedIn, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
