import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';

import { StatusView } from '../ui/StatusView';

import { AccessDenied } from './AccessDenied';

interface AccessGateProps {
  isAdminOnly?: boolean;
  children: ReactNode;
}

/** Shows the sign-in prompt or "access denied" in place of content that the user may not see. */
export function AccessGate({ isAdminOnly = false, children }: AccessGateProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const profile = useAppSelector(selectProfile);

  if (profile === null) {
    return (
      <StatusView
        icon="account-group-outline"
        title={t('community.signedOut.title')}
        message={t('community.signedOut.message')}
        action={{ label: t('signIn.title'), onPress: () => router.navigate('/sign-in') }}
      />
    );
  }
  return isAdminOnly && profile.role !== 'admin' ? <AccessDenied /> : children;
}
