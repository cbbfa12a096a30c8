import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '../ui/StatusView';

import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title="" layout="fixed">
      <StatusView
        icon="compass-off-outline"
        title={t('errors.notFound.title')}
        message={t('errors.notFound.message')}
        action={{ label: t('errors.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
