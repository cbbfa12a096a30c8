import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSessions } from '@/src/store/sessions/sessionHistorySlice';

import { OptionSheet } from '../layout/OptionSheet';

import { formatSessionName } from './formatSessionName';
import { LinkSheet } from './LinkSheet';
import type { LinkOptionsProps } from './LinkSheet';

const RECENT_SESSION_COUNT = 30;

function SessionOptions({ title, links, onChange }: LinkOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const sessions = useAppSelector(selectSessions)
    .filter(({ status }) => status === 'completed')
    .filter(({ id }, index) => index < RECENT_SESSION_COUNT || id === links.sessionId);
  const options = [
    { value: null, label: t('journal.links.noSession') },
    ...sessions.map((session) => ({
      value: session.id,
      label: formatSessionName(t, session),
      detail: formatDateTime(session.startedAt),
    })),
  ];

  /** An entry without a tone takes that of its session. */
  function handleChange(sessionId: string | null): void {
    const session = sessions.find(({ id }) => id === sessionId);
    onChange({ sessionId: session?.id, toneId: links.toneId ?? session?.toneId });
  }

  const hint = sessions.length === 0 ? t('journal.links.sessionsHint') : undefined;
  return (
    <OptionSheet
      title={title}
      options={options}
      value={links.sessionId ?? null}
      onChange={handleChange}
      hint={hint}
    />
  );
}

export function SessionLinkSheet(): ReactElement {
  const { t } = useTranslation();
  return <LinkSheet title={t('journal.fields.session')} Options={SessionOptions} />;
}
