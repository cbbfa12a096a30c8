import type { ReactElement } from 'react';

import { TabStack } from '@/src/components/layout/TabStack';

export const unstable_settings = { anchor: 'community' };

export default function CommunityStack(): ReactElement {
  return <TabStack rootRouteName="community" />;
}
