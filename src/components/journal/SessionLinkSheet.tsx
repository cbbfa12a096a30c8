import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSessions } from '@/src/store/sessions/sessionHistorySlice';

import { AppText } from '../ui/AppText';
import { OptionList } from '../ui/OptionList';

import { formatSessionName } from './formatSessionName';
import { LinkSheet } from './LinkSheet';
import type { LinkOptionsProps } from './LinkSheet';

const RECENT_SESSION_COUNT = 30;

function SessionOptions({ links, onChange }: LinkOptionsProps): ReactElement {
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

  return (
    <>
      <OptionList
        label={t('journal.fields.session')}
        options={options}
        value={links.sessionId ?? null}
        onChange={handleChange}
      />
      {sessions.length === 0 && (
        <AppText variant="caption" color="secondary" isCentered>
          {t('journal.links.sessionsHint')}
        </AppText>
      )}
    </>
  );
}

export function SessionLinkSheet(): ReactElement {
  const { t } = useTranslation();
  return <LinkSheet title={t('journal.fields.session')} Options={SessionOptions} />;
}
