import { z } from 'zod';

import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '@/src/data/limits';
import { WAVEFORMS } from '@/src/data/waveforms';

import { createCollectionSlice } from '../persistence/createCollectionSlice';

export const MAX_TONE_NAME_LENGTH = 40;

/** Validates a typed name. Stored names are not bound by it, so that the limit can change. */
export const toneNameSchema = z.string().trim().min(1).max(MAX_TONE_NAME_LENGTH);

export const customToneSchema = z.object({
  id: z.string(),
  name: z.string(),
  hz: z.number().min(MIN_FREQUENCY_HZ).max(MAX_FREQUENCY_HZ),
  waveform: z.enum(WAVEFORMS),
  createdAt: z.iso.datetime(),
});

export type CustomTone = z.infer<typeof customToneSchema>;

export const customTonesSlice = createCollectionSlice({
  name: 'customTones',
  schema: customToneSchema,
  loadPhase: 'startup',
  getTimestamp: (tone) => tone.createdAt,
});

export const {
  saveRecord: saveCustomTone,
  removeRecord: removeCustomTone,
  selectAll: selectCustomTones,
  selectById: selectCustomToneById,
} = customTonesSlice;
