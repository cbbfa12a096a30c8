import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/src/hooks/useGoBack';

import { StatusView } from '../ui/StatusView';

export function AccessDenied(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <StatusView
      icon="lock-outline"
      title={t('community.denied.title')}
      message={t('community.denied.message')}
      action={{ label: t('community.denied.action'), variant: 'secondary', onPress: goBack }}
    />
  );
}
