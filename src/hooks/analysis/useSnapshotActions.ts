import { useTranslation } from 'react-i18next';

import type { SpectrumReading } from '@/src/dsp/spectrum/bandAnalyzer';
import { createRecordId } from '@/src/store/createRecordId';
import { saveChangedRecords } from '@/src/store/persistence/storageThunks';
import { removeSnapshot, saveSnapshot } from '@/src/store/snapshots/snapshotsSlice';
import { showToast } from '@/src/store/toastSlice';

import { useConfirmation } from '../useConfirmation';
import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

interface SnapshotActions {
  takeSnapshot: (reading: SpectrumReading) => Promise<void>;
  /** Asks first. `onConfirm` runs just before the snapshot is removed. */
  deleteSnapshot: (id: string, onConfirm?: () => void) => Promise<void>;
}

export function useSnapshotActions(): SnapshotActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  return {
    async takeSnapshot(reading) {
      const takenAt = new Date().toISOString();
      dispatch(saveSnapshot({ ...reading, id: createRecordId(), takenAt, label: '', note: '' }));
      // Every screen shows a failed write by itself.
      if (!(await dispatch(saveChangedRecords()))) return;
      haptics.playPattern('success');
      dispatch(showToast({ kind: 'success', messageKey: 'spectrum.snapshotSaved' }));
    },
    async deleteSnapshot(id, onConfirm) {
      const title = t('snapshots.delete.title');
      if (!(await requestConfirmation({ title, message: t('snapshots.delete.message') }))) return;
      onConfirm?.();
      dispatch(removeSnapshot(id));
      dispatch(showToast({ kind: 'success', messageKey: 'snapshots.deleted' }));
    },
  };
}
