import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/src/api/createApiClient';
import { useApi } from '@/src/hooks/community/useApi';
import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';

import { Notice } from '../ui/Notice';

const PROBE_INTERVAL_MS = 5000;

/** The client records the outcome in the store, and any response ends the offline state. */
function probeServer(api: ApiClient): void {
  api.getHealth().catch(() => undefined);
}

/** The offline banner. While it is visible, it checks whether the server answers again. */
export function OfflineNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) return;
    const interval = setInterval(() => probeServer(api), PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive, api]);

  return (
    <Notice
      kind="warning"
      icon="wifi-off"
      message={message}
      action={{ label: t('common.retry'), onPress: () => probeServer(api) }}
    />
  );
}
