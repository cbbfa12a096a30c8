import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppDispatch } from '@/src/hooks/useStore';
import {
  MAX_SNAPSHOT_LABEL_LENGTH,
  MAX_SNAPSHOT_NOTE_LENGTH,
  saveSnapshot,
} from '@/src/store/snapshots/snapshotsSlice';
import type { Snapshot } from '@/src/store/snapshots/snapshotsSlice';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { TextField } from '../ui/TextField';

/** Every change is saved at once, so leaving the screen loses nothing. */
export function SnapshotFields({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();

  function getLimitMessage(text: string, limit: number): string | undefined {
    return text.length < limit
      ? undefined
      : t('snapshots.lengthLimit', { limit: formatNumber(limit) });
  }

  return (
    <View style={styles.fields}>
      <AppText variant="heading">{formatDateTime(snapshot.takenAt)}</AppText>
      <TextField
        label={t('snapshots.label')}
        placeholder={t('snapshots.labelPlaceholder')}
        value={snapshot.label}
        onChangeText={(label) => dispatch(saveSnapshot({ ...snapshot, label }))}
        maxLength={MAX_SNAPSHOT_LABEL_LENGTH}
        hint={getLimitMessage(snapshot.label, MAX_SNAPSHOT_LABEL_LENGTH)}
        returnKeyType="done"
      />
      <TextField
        label={t('snapshots.note')}
        placeholder={t('snapshots.notePlaceholder')}
        value={snapshot.note}
        onChangeText={(note) => dispatch(saveSnapshot({ ...snapshot, note }))}
        maxLength={MAX_SNAPSHOT_NOTE_LENGTH}
        hint={
          getLimitMessage(snapshot.note, MAX_SNAPSHOT_NOTE_LENGTH) ?? t('snapshots.savedAsYouType')
        }
        multiline
        style={styles.note}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: SCREEN_PADDING },
  note: { minHeight: 96 },
});
