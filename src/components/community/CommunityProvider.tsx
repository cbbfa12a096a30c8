import type { ReactNode } from 'react';

export function CommunityProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
