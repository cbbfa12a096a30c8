import type { ReactElement } from 'react';

import { TabStack } from '@/src/components/layout/TabStack';

export const unstable_settings = { anchor: 'index' };

export default function HomeStack(): ReactElement {
  return <TabStack rootRouteName="index" />;
}
