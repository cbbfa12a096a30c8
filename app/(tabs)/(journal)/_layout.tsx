import type { ReactElement } from 'react';

import { TabStack } from '@/src/components/layout/TabStack';

export const unstable_settings = { anchor: 'journal' };

export default function JournalStack(): ReactElement {
  return <TabStack rootRouteName="journal" />;
}
