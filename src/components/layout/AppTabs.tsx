import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/hooks/useServices';

export function AppTabs(): ReactElement {
  const { t } = useTranslation();
  const { TabNavigator } = useServices();
  return (
    <TabNavigator
      tabs={[
        { routeName: '(home)', label: t('tabs.home'), iconName: 'view-grid' },
        { routeName: '(tones)', label: t('tabs.tones'), iconName: 'sine-wave' },
        { routeName: '(journal)', label: t('tabs.journal'), iconName: 'notebook-outline' },
        { routeName: '(community)', label: t('tabs.community'), iconName: 'account-group-outline' },
        { routeName: '(settings)', label: t('tabs.settings'), iconName: 'cog-outline' },
      ]}
    />
  );
}
