import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { selectHasUnsavedChanges } from '@/src/store/persistence/storageStatusSlice';
import { saveChangedRecords } from '@/src/store/persistence/storageThunks';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { Notice } from '../ui/Notice';

/** Stays visible from a failed storage write until a later write succeeds. */
export function UnsavedChangesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const isFocused = useIsFocused();
  const message = t('errors.saveFailed');
  useAnnouncement(hasUnsavedChanges && isFocused ? message : null);

  if (!hasUnsavedChanges) return null;
  return (
    <View style={styles.container}>
      <Notice
        kind="error"
        message={message}
        action={{ label: t('common.retry'), onPress: () => void dispatch(saveChangedRecords()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
});
