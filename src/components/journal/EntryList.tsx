import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import type { JournalListItem } from '@/src/store/journal/groupByMonth';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { SectionLabel } from '../ui/SectionLabel';

import { EntryCard } from './EntryCard';

/** FlashList would otherwise hold its position and leave a new entry hidden above it. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

function MonthHeading({ date }: { date: string }): ReactElement {
  const { localizeDate } = useFormatters();
  return (
    <View style={styles.heading}>
      <SectionLabel title={localizeDate(date).format('MMMM YYYY')} />
    </View>
  );
}

interface EntryListProps {
  items: JournalListItem[];
  searchTerms: string[];
}

export function EntryList({ items, searchTerms }: EntryListProps): ReactElement {
  const listRef = useRef<FlashListRef<JournalListItem>>(null);
  const searchKey = searchTerms.join(' ');
  useEffect(() => listRef.current?.scrollToTop(), [searchKey]);

  return (
    <FlashList
      ref={listRef}
      testID="journal-list"
      data={items}
      renderItem={({ item: { type, entry } }) =>
        type === 'heading' ? (
          <MonthHeading date={entry.createdAt} />
        ) : (
          <EntryCard entry={entry} isDraft={type === 'draft'} searchTerms={searchTerms} />
        )
      }
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.lg },
  heading: { paddingVertical: spacing.sm },
});
