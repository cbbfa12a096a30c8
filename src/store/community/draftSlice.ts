import { z } from 'zod';

import { findPresetTone } from '@/src/data/tones';
import { WAVEFORMS } from '@/src/data/waveforms';

import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';
import { customTonesSlice } from '../tones/customTonesSlice';

/** A preset has a `toneId`. A custom tone has only its frequency and waveform, never its name. */
const attachedToneSchema = z.object({
  toneId: z.string().nullable(),
  toneHz: z.number(),
  toneWaveform: z.enum(WAVEFORMS).nullable(),
});

const draftSchema = z.object({
  /** Unlimited, so that a long journal entry is kept for the user to shorten. */
  text: z.string(),
  tone: attachedToneSchema.nullable(),
  /** Set at the first attempt to publish, and repeated by every retry. */
  requestId: z.string().nullable(),
});

export type AttachedTone = z.infer<typeof attachedToneSchema>;
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', tone: null, requestId: null };

export const draftSlice = createSingleRecordSlice<'postDraft', Draft>({
  name: 'postDraft',
  schema: draftSchema,
  defaults: EMPTY_DRAFT,
});

export const { update: updateDraft, selectValue: selectDraft } = draftSlice;

/** Returns what a post carries of a preset or custom tone, or null if `toneId` is neither. */
export function selectToneAttachment(
  state: Parameters<typeof customTonesSlice.selectById>[0],
  toneId: string,
): AttachedTone | null {
  const preset = findPresetTone(toneId);
  if (preset) return { toneId, toneHz: preset.layers[0].hz, toneWaveform: null };
  const customTone = customTonesSlice.selectById(state, toneId);
  if (customTone) return { toneId: null, toneHz: customTone.hz, toneWaveform: customTone.waveform };
  return null;
}

export function selectHasDraft(state: Parameters<typeof selectDraft>[0]): boolean {
  const { text, tone } = selectDraft(state);
  return text.trim() !== '' || tone !== null;
}
