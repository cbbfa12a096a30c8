import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectAreSnapshotsLoaded, selectSnapshots } from '@/src/store/snapshots/snapshotsSlice';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { Screen } from '../layout/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusView } from '../ui/StatusView';

import { groupByDay } from './groupByDay';
import type { SnapshotListItem } from './groupByDay';
import { SnapshotRow } from './SnapshotRow';

function DayHeading({ date }: { date: string }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View style={styles.heading}>
      <SectionLabel title={formatDate(date)} />
    </View>
  );
}

function renderItem({ item: { type, snapshot } }: { item: SnapshotListItem }): ReactElement {
  return type === 'heading' ? (
    <DayHeading date={snapshot.takenAt} />
  ) : (
    <SnapshotRow snapshot={snapshot} />
  );
}

function SnapshotList(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isLoaded = useAppSelector(selectAreSnapshotsLoaded);
  const snapshots = useAppSelector(selectSnapshots);

  if (!isLoaded) return <SkeletonRows />;
  if (snapshots.length === 0) {
    return (
      <StatusView
        icon="bookmark-multiple-outline"
        title={t('snapshots.empty.title')}
        message={t('snapshots.empty.message')}
        action={{
          label: t('snapshots.empty.action'),
          onPress: () => router.dismissTo('/spectrum'),
        }}
      />
    );
  }
  return (
    <FlashList
      testID="snapshot-list"
      data={groupByDay(snapshots)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      drawDistance={600}
      contentContainerStyle={styles.list}
    />
  );
}

export function SnapshotListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('snapshots.title')} layout="fixed">
      <SnapshotList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
