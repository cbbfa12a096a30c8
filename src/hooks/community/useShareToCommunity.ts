import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { selectDraft, selectToneAttachment, updateDraft } from '@/src/store/community/draftSlice';

import { useConfirmation } from '../useConfirmation';
import { useAppStore } from '../useStore';

/** Each function fills the draft and opens Compose. Neither publishes. */
export interface CommunitySharing {
  /** `toneId` is a preset or custom tone id. */
  shareTone: (toneId: string) => void;
  shareText: (text: string, toneId?: string) => void;
}

export function useShareToCommunity(): CommunitySharing {
  const { t } = useTranslation();
  const router = useRouter();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  /** Asks before it replaces a draft that holds other text. */
  async function openDraft(text: string, toneId?: string): Promise<void> {
    const draft = selectDraft(store.getState());
    const tone = toneId === undefined ? null : selectToneAttachment(store.getState(), toneId);
    const hasOtherText = draft.text.trim() !== '' && draft.text !== text;
    if (hasOtherText) {
      const isConfirmed = await requestConfirmation({
        title: t('compose.replace.title'),
        message: t('compose.replace.message'),
        confirmLabel: t('compose.replace.confirm'),
      });
      if (!isConfirmed) return;
    }
    // An identical draft keeps its requestId, because it may have been published by a timed-out request.
    if (draft.text !== text || !shallowEqual(draft.tone, tone)) {
      store.dispatch(updateDraft({ text, tone, requestId: null }));
    }
    router.navigate('/compose');
  }

  return {
    shareTone(toneId) {
      const draft = selectDraft(store.getState());
      const tone = selectToneAttachment(store.getState(), toneId);
      const canKeepText = draft.tone === null || shallowEqual(draft.tone, tone);
      void openDraft(canKeepText ? draft.text : '', toneId);
    },
    shareText: (text, toneId) => void openDraft(text, toneId),
  };
}
