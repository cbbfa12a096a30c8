import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserProfile } from '@/src/api/generated';
import { useAccountActions } from '@/src/hooks/community/useAccountActions';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

import { UsageSettings } from './UsageSettings';

function SignedOutGroup(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListGroup title={t('account.title')} footnote={t('account.signedOutNote')}>
      <ListRow icon="login" label={t('signIn.title')} onPress={() => router.navigate('/sign-in')} />
    </ListGroup>
  );
}

function SignedInGroups({ profile }: { profile: UserProfile }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isDeleting, requestSignOut, requestDeletion } = useAccountActions();
  return (
    <>
      <ListGroup title={t('account.title')}>
        <ListRow icon="email-outline" label={t('account.email')} value={profile.email} />
        <ListRow
          icon="account-outline"
          label={t('account.name.label')}
          value={profile.displayName}
          onPress={() => router.navigate('/display-name')}
        />
        <ListRow icon="logout" label={t('account.signOut.action')} onPress={requestSignOut} />
        <ListRow
          icon="account-remove-outline"
          label={t(isDeleting ? 'account.delete.pending' : 'account.delete.action')}
          isDestructive
          onPress={isDeleting ? undefined : requestDeletion}
        />
      </ListGroup>
      <ListGroup title={t('tabs.community')}>
        {profile.role === 'admin' && (
          <ListRow
            icon="shield-account-outline"
            label={t('admin.title')}
            onPress={() => router.navigate('/admin')}
          />
        )}
        <ListRow
          icon="account-cancel-outline"
          label={t('members.blocked.title')}
          onPress={() => router.navigate('/blocked-members')}
        />
        <ListRow
          icon="script-text-outline"
          label={t('rules.title')}
          onPress={() => router.navigate('/community-rules')}
        />
      </ListGroup>
    </>
  );
}

/** The account, community and usage groups of the Settings screen. */
export function AccountSettings(): ReactElement {
  const profile = useAppSelector(selectProfile);
  return (
    <>
      {profile === null ? <SignedOutGroup /> : <SignedInGroups profile={profile} />}
      <UsageSettings />
    </>
  );
}
