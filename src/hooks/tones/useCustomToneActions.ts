import { useTranslation } from 'react-i18next';

import { saveChangedRecords } from '@/src/store/persistence/storageThunks';
import { showToast } from '@/src/store/toastSlice';
import type { Toast } from '@/src/store/toastSlice';
import { saveCustomTone } from '@/src/store/tones/customTonesSlice';
import type { CustomTone } from '@/src/store/tones/customTonesSlice';
import { createFavoriteTone, deleteCustomTone } from '@/src/store/tones/toneThunks';

import { useConfirmation } from '../useConfirmation';
import { useAppDispatch } from '../useStore';

export interface CustomToneActions {
  createTone: (fields: Pick<CustomTone, 'name' | 'hz' | 'waveform'>) => Promise<void>;
  renameTone: (tone: CustomTone, name: string) => Promise<void>;
  confirmDeletion: (tone: CustomTone) => Promise<boolean>;
  deleteTone: (tone: CustomTone) => Promise<void>;
}

/** Each change shows its toast once it is written. A failed write shows the screen's banner instead. */
export function useCustomToneActions(): CustomToneActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  async function showToastAfterWrite(messageKey: Toast['messageKey'], name: string): Promise<void> {
    const isWritten = await dispatch(saveChangedRecords());
    if (isWritten) dispatch(showToast({ kind: 'success', messageKey, values: { name } }));
  }

  return {
    createTone(fields) {
      dispatch(createFavoriteTone(fields));
      return showToastAfterWrite('tones.save.saved', fields.name);
    },
    renameTone(tone, name) {
      dispatch(saveCustomTone({ ...tone, name }));
      return showToastAfterWrite('tones.edit.renamed', name);
    },
    confirmDeletion: ({ name }) =>
      requestConfirmation({
        title: t('tones.edit.deleteTitle', { name }),
        message: t('tones.edit.deleteMessage'),
      }),
    deleteTone(tone) {
      dispatch(deleteCustomTone(tone.id));
      return showToastAfterWrite('tones.edit.deleted', tone.name);
    },
  };
}
