import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/src/hooks/useStore';
import { selectToneAttachment, updateDraft } from '@/src/store/community/draftSlice';

import { TonePickerSheet } from '../../tones/TonePickerSheet';

/** Compose offers this sheet only while no tone is attached. */
export function AttachToneSheet(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();

  function handleSelect(toneId: string | null): void {
    const tone = toneId === null ? null : selectToneAttachment(store.getState(), toneId);
    store.dispatch(updateDraft({ tone }));
  }

  return (
    <TonePickerSheet
      title={t('compose.attachTone')}
      toneId={null}
      customToneNote={t('compose.customToneNote')}
      onSelect={handleSelect}
    />
  );
}
