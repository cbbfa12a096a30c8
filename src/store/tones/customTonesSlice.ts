import { z } from 'zod';

import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '@/src/data/limits';
import { WAVEFORMS } from '@/src/data/waveforms';

import { createCollectionSlice } from '../persistence/createCollectionSlice';

const customToneSchema = z.object({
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
