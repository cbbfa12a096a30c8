import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useEntryParams } from '@/src/hooks/journal/useEntryParams';
import { useLinkedSession } from '@/src/hooks/journal/useLinkedSession';
import { useLinkedToneName } from '@/src/hooks/journal/useLinkedToneName';
import type { EntryLinks } from '@/src/store/journal/entry';

import { ParameterCell, ParameterRow } from '../ui/ParameterCell';

import { formatSessionName } from './formatSessionName';

export function EntryLinkCells({
  id,
  toneId,
  sessionId,
}: EntryLinks & { id: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useEntryParams();
  const toneName = useLinkedToneName(toneId);
  const session = useLinkedSession(sessionId);

  function openSheet(pathname: '/journal-tone' | '/journal-session'): void {
    Keyboard.dismiss();
    router.navigate({ pathname, params: { ...params, id } });
  }

  return (
    <ParameterRow>
      <ParameterCell
        label={t('journal.fields.tone')}
        value={toneName ?? t('tones.none')}
        onPress={() => openSheet('/journal-tone')}
      />
      <ParameterCell
        label={t('journal.fields.session')}
        value={session ? formatSessionName(t, session) : t('journal.links.noSession')}
        onPress={() => openSheet('/journal-session')}
      />
    </ParameterRow>
  );
}
