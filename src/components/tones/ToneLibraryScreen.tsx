import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TONE_GROUPS } from '@/src/data/tones';

import { Screen } from '../layout/Screen';
import { ChipPicker } from '../ui/ChipPicker';
import { IconButton } from '../ui/IconButton';
import type { Option } from '../ui/Selectable';

import { ToneList } from './ToneList';
import type { ToneFilter } from './ToneList';

const FILTER_GROUPS = [...TONE_GROUPS, 'custom'] as const;

export function ToneLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ToneFilter>('all');
  const isFavoritesOnly = filter === 'favorites';

  const filterOptions: Option<ToneFilter>[] = [
    { value: 'all', label: t('tones.filters.all') },
    { value: 'favorites', label: t('tones.favorites') },
    ...FILTER_GROUPS.map((group) => ({ value: group, label: t(`tones.groups.${group}`) })),
  ];

  return (
    <Screen
      title={t('tabs.tones')}
      layout="fixed"
      headerRight={
        <IconButton
          role="switch"
          aria-checked={isFavoritesOnly}
          icon={isFavoritesOnly ? 'star' : 'star-outline'}
          label={t('tones.filters.favoritesOnly')}
          onPress={() => setFilter(isFavoritesOnly ? 'all' : 'favorites')}
        />
      }
    >
      <ChipPicker
        label={t('tones.filters.label')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      <ToneList filter={filter} onClearFilter={() => setFilter('all')} />
    </Screen>
  );
}
