import type { ReactElement } from 'react';

import { TabStack } from '@/src/components/layout/TabStack';

export const unstable_settings = { anchor: 'settings' };

export default function SettingsStack(): ReactElement {
  return <TabStack rootRouteName="settings" />;
}
