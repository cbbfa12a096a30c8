import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { selectUsage, updateUsage } from '@/src/store/community/usageSlice';

import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/ListRow';

export function UsageSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isEnabled } = useAppSelector(selectUsage);
  return (
    <ListGroup title={t('account.usage.title')} footnote={t('account.usage.footnote')}>
      <SwitchRow
        icon="chart-line"
        label={t('account.usage.label')}
        value={isEnabled}
        onChange={(value) => dispatch(updateUsage({ isEnabled: value }))}
      />
    </ListGroup>
  );
}
