import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJournalList } from '@/src/hooks/journal/useJournalList';
import { useSearchQuery } from '@/src/hooks/journal/useSearchQuery';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsJournalLoaded } from '@/src/store/journal/journalSlices';

import { Screen } from '../layout/Screen';
import { IconButton } from '../ui/IconButton';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusView } from '../ui/StatusView';

import { EntryList } from './EntryList';
import { SearchField } from './SearchField';

function JournalContent({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useSearchQuery();
  const { items, searchTerms, isJournalEmpty } = useJournalList(query);

  if (isJournalEmpty) {
    return (
      <StatusView
        icon="notebook-outline"
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
        action={{ label: t('journal.empty.action'), icon: 'pencil-outline', onPress: onCreate }}
      />
    );
  }
  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      {items.length > 0 ? (
        <EntryList items={items} searchTerms={searchTerms} />
      ) : (
        <StatusView
          icon="magnify"
          title={t('journal.search.emptyTitle')}
          message={t('journal.search.emptyMessage')}
        />
      )}
    </>
  );
}

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isLoaded = useAppSelector(selectIsJournalLoaded);

  function handleCreate(): void {
    router.navigate('/journal-entry');
  }

  return (
    <Screen
      title={t('journal.title')}
      layout="fixed"
      headerRight={
        <IconButton
          icon="square-edit-outline"
          label={t('journal.newEntry')}
          onPress={handleCreate}
        />
      }
    >
      {isLoaded ? <JournalContent onCreate={handleCreate} /> : <SkeletonRows />}
    </Screen>
  );
}
