import type { ReactElement } from 'react';

import { TabStack } from '@/src/components/layout/TabStack';

export const unstable_settings = { anchor: 'tones' };

export default function TonesStack(): ReactElement {
  return <TabStack rootRouteName="tones" />;
}
