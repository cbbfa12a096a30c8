import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestrictedMemberList } from '../account/RestrictedMemberList';
import { AccessGate } from '../community/AccessGate';
import { Screen } from '../layout/Screen';

export function SuspendedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('members.suspended.title')} layout="fixed">
      <AccessGate isAdminOnly>
        <RestrictedMemberList restriction="suspended" />
      </AccessGate>
    </Screen>
  );
}
