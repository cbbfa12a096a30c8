import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isConnectionError } from '@/src/api/ApiError';
import { useErrorTranslator } from '@/src/hooks/community/useErrorTranslator';

import { StatusView } from '../ui/StatusView';

import { AccessDenied } from './AccessDenied';

interface RequestFailureProps {
  error: Error;
  onRetry: () => void;
}

/** Fills a screen whose data could not be loaded. */
export function RequestFailure({ error, onRetry }: RequestFailureProps): ReactElement {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  if (hasErrorCode(error, 'access_denied')) return <AccessDenied />;
  const isOffline = isConnectionError(error);
  return (
    <StatusView
      icon={isOffline ? 'wifi-off' : 'cloud-alert-outline'}
      title={t(isOffline ? 'community.offline.title' : 'community.failed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
