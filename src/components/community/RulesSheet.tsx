import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../layout/Sheet';

import { RuleList } from './RuleList';

export function RulesSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('rules.title')}>
      <RuleList />
    </Sheet>
  );
}
