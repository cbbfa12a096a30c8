import { useRouter } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntryParams } from '@/src/hooks/journal/useEntryParams';
import { useAppSelector } from '@/src/hooks/useStore';
import { createRecordId } from '@/src/store/createRecordId';
import {
  selectDraftById,
  selectEntryById,
  selectIsJournalLoaded,
} from '@/src/store/journal/journalSlices';

import { Screen } from '../layout/Screen';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusView } from '../ui/StatusView';

import { EntryEditor } from './EntryEditor';

function ExistingEntry({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const exists = useAppSelector(
    (state) => (selectEntryById(state, id) ?? selectDraftById(state, id)) !== undefined,
  );
  // The editor stays when it deletes the entry or empties the draft.
  const [existedOnMount] = useState(exists);

  if (existedOnMount) return <EntryEditor id={id} />;
  return (
    <Screen title={t('journal.entry')} layout="fixed">
      <StatusView
        icon="notebook-outline"
        title={t('journal.missing.title')}
        message={t('journal.missing.message')}
        action={{ label: t('journal.missing.action'), onPress: () => router.dismissTo('/journal') }}
      />
    </Screen>
  );
}

export function EntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useEntryParams();
  const [newId] = useState(createRecordId);
  const isLoaded = useAppSelector(selectIsJournalLoaded);

  if (!isLoaded) {
    return (
      <Screen title={t('journal.entry')} layout="fixed">
        <SkeletonRows />
      </Screen>
    );
  }
  return id === undefined ? <EntryEditor id={newId} /> : <ExistingEntry key={id} id={id} />;
}
