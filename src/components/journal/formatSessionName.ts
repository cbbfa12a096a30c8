import type { TFunction } from 'i18next';

import type { Session } from '@/src/store/sessions/sessionHistorySlice';

/** For example "Timer · 20 min". */
export function formatSessionName(t: TFunction, { kind, plannedMin }: Session): string {
  return `${t(`tools.${kind}`)} · ${t('session.minutes', { value: plannedMin })}`;
}
