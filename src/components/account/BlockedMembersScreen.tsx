import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '../community/AccessGate';
import { Screen } from '../layout/Screen';

import { RestrictedMemberList } from './RestrictedMemberList';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('members.blocked.title')} layout="fixed">
      <AccessGate>
        <RestrictedMemberList restriction="blocked" />
      </AccessGate>
    </Screen>
  );
}
