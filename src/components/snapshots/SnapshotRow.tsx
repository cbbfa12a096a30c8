import { useRouter } from 'expo-router';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import { useSnapshotActions } from '@/src/hooks/analysis/useSnapshotActions';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { Snapshot } from '@/src/store/snapshots/snapshotsSlice';
import { palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

import { BandThumbnail } from './BandThumbnail';

function renderDeleteAction(): ReactElement {
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="trash-can-outline" size={24} color="error" />
    </View>
  );
}

export function SnapshotRow({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTime } = useFormatters();
  const { formatMeasuredHz } = useMeasurementFormatters();
  const { deleteSnapshot } = useSnapshotActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const { id, takenAt, bandsDb, peakHz } = snapshot;

  async function handleDelete(): Promise<void> {
    // The list reuses this row for another snapshot, so it must be closed before the removal.
    await deleteSnapshot(id, () => swipeableRef.current?.reset());
    swipeableRef.current?.close();
    isSwipingRef.current = false;
  }

  function handlePress(): void {
    if (!isSwipingRef.current) router.navigate({ pathname: '/snapshots/[id]', params: { id } });
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={() => void handleDelete()}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cover}
    >
      <Touchable
        onPress={handlePress}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => void handleDelete()}
        style={[cardStyles.card, styles.row]}
      >
        <BandThumbnail bandsDb={bandsDb} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {snapshot.label.trim() || t('snapshots.defaultLabel')}
          </AppText>
          <AppText variant="valueSmall" color="secondary">
            {peakHz === null
              ? formatTime(takenAt)
              : `${formatTime(takenAt)} · ${formatMeasuredHz(peakHz)}\u00a0Hz`}
          </AppText>
        </View>
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm, borderRadius: radius.md },
  // Opaque, so that the delete action does not show through a pressed row.
  cover: { borderRadius: radius.md, backgroundColor: palette.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  deleteAction: {
    width: 80,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.errorSurface,
  },
});
