import type { FeedPost } from '@/src/api/generated';
import { findPresetTone } from '@/src/data/tones';

import { createRecordId } from '../createRecordId';
import type { AppThunk } from '../types';

import { EMPTY_DRAFT, selectDraft, updateDraft } from './draftSlice';
import type { Draft } from './draftSlice';
import { getApiClient } from './getApiClient';
import { sendUsageEvent } from './usageThunks';

export interface PublishResult {
  post: FeedPost;
  /** True if `post` is an earlier version, whose request timed out. The edited draft is kept. */
  isEarlierVersion: boolean;
}

function isPostOfDraft(post: FeedPost, { text, tone }: Draft): boolean {
  return (
    post.text === text.trim() &&
    post.toneHz === (tone?.toneHz ?? null) &&
    post.toneWaveform === (tone?.toneWaveform ?? null)
  );
}

/** Publishes the draft and empties it. A failure rejects and keeps the draft with its requestId. */
export function publishDraft(): AppThunk<Promise<PublishResult>> {
  return async (dispatch, getState) => {
    const isRetry = selectDraft(getState()).requestId !== null;
    if (!isRetry) dispatch(updateDraft({ requestId: createRecordId() }));
    const draft = selectDraft(getState());
    const { text, tone, requestId } = draft;

    const toneId = tone?.toneId ? findPresetTone(tone.toneId)?.id : undefined;
    const post = await dispatch(getApiClient()).createPost({
      ...tone,
      text: text.trim(),
      toneId,
      requestId,
    });

    const isEarlierVersion = isRetry && !isPostOfDraft(post, draft);
    const hasUnpublishedChanges = isEarlierVersion || selectDraft(getState()) !== draft;
    dispatch(updateDraft(hasUnpublishedChanges ? { requestId: null } : EMPTY_DRAFT));
    void dispatch(sendUsageEvent({ event: 'postCreated' }));
    if (tone !== null) void dispatch(sendUsageEvent({ event: 'toneShared', toneId }));
    return { post, isEarlierVersion };
  };
}
