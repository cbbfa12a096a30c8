import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

import type { Refreshing } from '@/src/hooks/community/useRefreshing';
import { palette } from '@/src/theme';

/** Not a component, because Android's ScrollView clones the element and nests itself in it. */
export function createRefreshControl({
  isRefreshing,
  refresh,
}: Refreshing): ReactElement<RefreshControlProps> {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.raised}
    />
  );
}
