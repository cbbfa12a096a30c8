import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublishing } from '@/src/hooks/community/usePublishing';
import { useConfirmation } from '@/src/hooks/useConfirmation';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import {
  selectHasAcceptedRules,
  selectProfile,
  updateAccount,
} from '@/src/store/community/accountSlice';
import { EMPTY_DRAFT, selectHasDraft, updateDraft } from '@/src/store/community/draftSlice';
import { saveChangedRecords } from '@/src/store/persistence/storageThunks';
import { showToast } from '@/src/store/toastSlice';

import { Screen } from '../../layout/Screen';
import { IconButton } from '../../ui/IconButton';

import { DraftEditor } from './DraftEditor';
import { PublishBar } from './PublishBar';
import { RulesAcceptance } from './RulesAcceptance';

export function ComposeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const publishing = usePublishing();
  const uid = useAppSelector((state) => selectProfile(state)?.uid);
  const hasDraft = useAppSelector(selectHasDraft);
  const hasAcceptedRules = useAppSelector(selectHasAcceptedRules);
  const [isShowingRules, setIsShowingRules] = useState(false);

  async function handleClose(): Promise<void> {
    goBack();
    if (hasDraft && (await dispatch(saveChangedRecords()))) {
      dispatch(showToast({ kind: 'success', messageKey: 'compose.draftSaved' }));
    }
  }

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('compose.discard.title'),
      message: t('compose.replace.message'),
    });
    if (!isConfirmed) return;
    dispatch(updateDraft(EMPTY_DRAFT));
    goBack();
  }

  function handleAcceptRules(): void {
    dispatch(updateAccount({ rulesAcceptedByUid: uid }));
    setIsShowingRules(false);
    publishing.publish();
  }

  if (isShowingRules && uid !== undefined) {
    return (
      <RulesAcceptance onAccept={handleAcceptRules} onCancel={() => setIsShowingRules(false)} />
    );
  }
  return (
    <Screen
      title={t('compose.title')}
      layout="padded"
      headerLeft={<IconButton icon="close" label={t('common.close')} onPress={handleClose} />}
      headerRight={
        <IconButton
          icon="trash-can-outline"
          label={t('compose.discard.action')}
          color="secondary"
          disabled={!hasDraft || publishing.isPending}
          onPress={handleDiscard}
        />
      }
      footer={
        <PublishBar
          {...publishing}
          publish={hasAcceptedRules ? publishing.publish : () => setIsShowingRules(true)}
        />
      }
    >
      <DraftEditor isLocked={publishing.isPending} />
    </Screen>
  );
}
