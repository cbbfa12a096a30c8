import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '@/src/hooks/useStore';
import { selectFavoriteTones, selectLibraryTones } from '@/src/store/tones/toneSelectors';
import type { LibraryGroup } from '@/src/store/tones/toneSelectors';
import { spacing } from '@/src/theme';

import { StatusView } from '../ui/StatusView';

import { buildLibraryRows } from './buildLibraryRows';
import type { LibraryRow } from './buildLibraryRows';
import { GroupHeading } from './GroupHeading';
import { ToneCard } from './ToneCard';

export type ToneFilter = 'all' | 'favorites' | LibraryGroup;

interface ToneListProps {
  filter: ToneFilter;
  onClearFilter: () => void;
}

function renderRow({ item: row }: { item: LibraryRow }): ReactElement {
  return row.type === 'heading' ? (
    <GroupHeading group={row.group} hasHighPitchedTone={row.hasHighPitchedTone} />
  ) : (
    <ToneCard tone={row.tone} />
  );
}

export function ToneList({ filter, onClearFilter }: ToneListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const tones = useAppSelector(filter === 'favorites' ? selectFavoriteTones : selectLibraryTones);
  const isGroupFilter = filter !== 'all' && filter !== 'favorites';
  const rows = buildLibraryRows(
    isGroupFilter ? tones.filter(({ group }) => group === filter) : tones,
  );

  if (rows.length === 0 && filter === 'favorites') {
    return (
      <StatusView
        icon="star-outline"
        title={t('tones.empty.favorites.title')}
        message={t('tones.empty.favorites.message')}
        action={{ label: t('tones.empty.favorites.action'), onPress: onClearFilter }}
      />
    );
  }
  if (rows.length === 0) {
    return (
      <StatusView
        icon="sine-wave"
        title={t('tones.empty.custom.title')}
        message={t('tones.empty.custom.message')}
        action={{ label: t('tones.openGenerator'), onPress: () => router.navigate('/generator') }}
      />
    );
  }
  // A tone that was just saved is inserted at the top, and must not stay hidden above the viewport.
  return (
    <FlashList
      key={filter}
      testID="tone-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
});
